export { OccupationScreen as default } from "../../screens/occupation/OccupationScreen";
