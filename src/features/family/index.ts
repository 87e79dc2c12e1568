export { useInviteLinks } from "./hooks/useInviteLinks";
export { pendingInviteAtom } from "./pendingInviteAtom";
export { FamilyScreen } from "./screens/FamilyScreen";
export { InviteAcceptScreen } from "./screens/InviteAcceptScreen";
export { RemoveMemberScreen } from "./screens/RemoveMemberScreen";
