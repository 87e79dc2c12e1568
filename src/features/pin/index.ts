export { NewPinForm } from "./components/NewPinForm";
export { PinGate } from "./screens/PinGate";
export { PinSettingsScreen } from "./screens/PinSettingsScreen";
