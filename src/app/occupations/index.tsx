export { OccupationBrowserScreen as default } from "../../screens/occupation-browser/OccupationBrowserScreen";
