export { StageIntroScreen as default } from "../../../screens/stage-intro/StageIntroScreen";
