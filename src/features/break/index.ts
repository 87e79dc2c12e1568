export { BreakView } from "./components/BreakView";
export { BreakIdeasScreen } from "./screens/BreakIdeasScreen";
export { BreakScreen } from "./screens/BreakScreen";
export { BreathingScreen } from "./screens/BreathingScreen";
