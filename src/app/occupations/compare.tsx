export { ComparisonScreen as default } from "../../screens/comparison/ComparisonScreen";
