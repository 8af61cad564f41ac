export { StageSummaryScreen as default } from "../../../screens/stage-summary/StageSummaryScreen";
