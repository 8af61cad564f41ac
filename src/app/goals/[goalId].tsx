export { GoalScreen as default } from "../../screens/goal/GoalScreen";
