export { ScaleResultScreen as default } from "../../screens/scale-result/ScaleResultScreen";
