export { NewPinForm } from "./components/NewPinForm";
export { PinGate } from "./screens/PinGate";
export { PinPromptScreen } from "./screens/PinPromptScreen";
export { PinSettingsScreen } from "./screens/PinSettingsScreen";
