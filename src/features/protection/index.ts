export { AllowedAppsCard } from "./components/AllowedAppsCard";
export { PermissionList } from "./components/PermissionList";
export { ProtectionCard } from "./components/ProtectionCard";
export { usePermissionRequest } from "./hooks/usePermissionRequest";
export { ProtectionScreen } from "./screens/ProtectionScreen";
