export { ChildRadioGroup } from "./components/ChildRadioGroup";
export { TabletAssignmentFeedback } from "./components/TabletAssignmentFeedback";
export { pendingPairingAtom } from "./pendingPairingAtom";
export { DevicesScreen } from "./screens/DevicesScreen";
export { PairingCodeScreen } from "./screens/PairingCodeScreen";
export { PairTabletScreen } from "./screens/PairTabletScreen";
