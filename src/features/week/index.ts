export { WeekScreen } from "./screens/WeekScreen";
