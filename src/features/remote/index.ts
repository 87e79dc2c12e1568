export { ConnectionLabel } from "./components/ConnectionLabel";
export { LatestCommands } from "./components/LatestCommands";
export { QuickActions } from "./components/QuickActions";
export { RemoteLockNotice } from "./components/RemoteLockNotice";
export { TimeRequestCard } from "./components/TimeRequestCard";
export { useRemoteLock } from "./hooks/useRemoteLock";
export { RemoteScreen } from "./screens/RemoteScreen";
