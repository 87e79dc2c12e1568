export { PracticeRunScreen } from "./screens/PracticeRunScreen";
