export { LegalLinks } from "./components/LegalLinks";
export { MembershipGate } from "./components/MembershipGate";
export { PurchaseRecovery } from "./components/PurchaseRecovery";
export { useMembershipSummary } from "./hooks/useMembershipSummary";
export { MembershipScreen } from "./screens/MembershipScreen";
