export { ScheduleForm } from "./components/ScheduleForm";
export { useHasScheduleDraft } from "./scheduleDraftsAtom";
export { ScheduleScreen } from "./screens/ScheduleScreen";
