export { pendingInviteTokenAtom, useInviteLinks } from "./hooks/useInviteLinks";
export { FamilyScreen } from "./screens/FamilyScreen";
export { InviteAcceptScreen } from "./screens/InviteAcceptScreen";
export { RemoveMemberScreen } from "./screens/RemoveMemberScreen";
