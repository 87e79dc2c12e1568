export { ChildSwitcher } from "./components/ChildSwitcher";
export { EventRow } from "./components/EventRow";
export { IconLabel } from "./components/IconLabel";
export { OverviewPage, type OverviewPageSlots } from "./components/OverviewPage";
export { useActorName } from "./hooks/useActorName";
export { useChildStatus } from "./hooks/useChildStatus";
export { useTimeFormatter } from "./hooks/useTimeFormatter";
export { STATUS_APPEARANCES } from "./statusAppearances";
export type { ActiveOverview } from "./types";
