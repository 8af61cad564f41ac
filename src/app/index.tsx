export { StageMapScreen as default } from "../screens/stage-map/StageMapScreen";
