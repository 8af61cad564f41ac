export { PathScreen as default } from "../screens/path/PathScreen";
