export { ScaleScreen as default } from "../../screens/scale/ScaleScreen";
