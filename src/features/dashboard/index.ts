export { DashboardScreen } from "./screens/DashboardScreen";
export { NoChildScreen } from "./screens/NoChildScreen";
