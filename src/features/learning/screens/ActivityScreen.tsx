import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { ActivityFrame } from "../components/ActivityFrame";
import { LessonPlayer } from "../components/LessonPlayer";
import { StepLayout } from "../components/StepLayout";
import { useSelectedLesson } from "../hooks/useSelectedLesson";
import { lessonHistoryAtom } from "../lessonHistoryAtom";

type Props = { onClose: () => void };

function SelectedLesson({ startedLessonIds, onClose }: Props & { startedLessonIds: string[] }) {
  const { t } = useTranslation("activity");
  const selection = useSelectedLesson(startedLessonIds);
  if (selection) {
    return <LessonPlayer lesson={selection.lesson} age={selection.age} onClose={onClose} />;
  }
  return (
    <ActivityFrame onClose={onClose}>
      <StepLayout
        message={t("unavailable")}
        robotPose="wave"
        action={{ kind: "finish", onPress: onClose }}
      />
    </ActivityFrame>
  );
}

/** Plays one lesson. It calls `onClose` when the child finishes or leaves, and never by itself. */
export function ActivityScreen({ onClose }: Props) {
  const startedLessonIds = useAtomValue(lessonHistoryAtom);

  return startedLessonIds ? (
    <SelectedLesson startedLessonIds={startedLessonIds} onClose={onClose} />
  ) : (
    <ActivityFrame onClose={onClose} />
  );
}
