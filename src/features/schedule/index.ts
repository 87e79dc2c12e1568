export { ScheduleForm } from "./components/ScheduleForm";
