export { HomeView } from "./components/HomeView";
export { WarningBanner } from "./components/WarningBanner";
export { WarningOverlay } from "./components/WarningOverlay";
export { ChildHomeScreen } from "./screens/ChildHomeScreen";
