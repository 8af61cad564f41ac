export { ScaleHistoryScreen as default } from "../../screens/scale-result/ScaleHistoryScreen";
