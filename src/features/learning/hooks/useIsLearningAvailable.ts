import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { hasSuitableLesson } from "../../../core/lessons";

/** Whether the child may start a lesson. A lesson in progress does not depend on it. */
export function useIsLearningAvailable(): boolean {
  const { child, schedule, membership } = useTabletSettings();
  return (
    schedule.learningOn &&
    membership.isActive &&
    hasSuitableLesson(child.age, schedule.activityTypes)
  );
}
