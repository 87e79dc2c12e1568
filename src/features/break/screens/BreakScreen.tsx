import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../../atoms/serviceAtoms";
import { useSession } from "../../../atoms/tabletAtoms";
import { ChildButton } from "../../../components/child/ChildButton";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { logError } from "../../../core/async/logError";
import type { SessionState } from "../../../core/session";
import {
  AllowedAppButtons,
  ParentButton,
  ResumePinButton,
  SessionDisc,
  useBlockBackButton,
} from "../../child-shell";
import { useIsLearningAvailable } from "../../learning";
import { NextActivityPanel, useNextActivity } from "../../next-activity";
import { WeatherBadge } from "../../weather";
import { type BreakActionHandlers, BreakActions } from "../components/BreakActions";
import { type BreakPhase, BreakView } from "../components/BreakView";
import { useEncouragement } from "../hooks/useEncouragement";
import { useKeepAwakeWhileWaiting } from "../hooks/useKeepAwakeWhileWaiting";

const LOCKED_PHASES: Partial<Record<SessionState, BreakPhase>> = {
  onBreak: "running",
  breakOver: "waiting",
};

export function BreakScreen(actionHandlers: BreakActionHandlers) {
  const { t } = useTranslation("child");
  const { tablet } = useServices();
  const { isNarrow } = useChildLayout();
  const phase = LOCKED_PHASES[useSession().state] ?? "resumed";
  const encouragement = useEncouragement();
  const hasNextActivity = useNextActivity().cards.length > 0 && phase !== "resumed";
  const isLearningAvailable = useIsLearningAvailable();
  useBlockBackButton();
  useKeepAwakeWhileWaiting();

  const panels = {
    running: <BreakActions {...actionHandlers} isSingleRow={isNarrow && hasNextActivity} />,
    waiting: <ResumePinButton tone="break" />,
    resumed: (
      <ChildButton
        tone="play"
        icon="play"
        label={t("break.returnToGame")}
        onPress={() => tablet.returnToGame().catch(logError)}
      />
    ),
  };

  const spokenHints = {
    running: t(`break.spokenHints.${isLearningAvailable ? "withLearning" : "withoutLearning"}`),
    waiting: undefined,
    resumed: t("break.spokenHints.resumed"),
  };

  return (
    <BreakView
      phase={phase}
      encouragement={encouragement}
      renderDisc={(size) => <SessionDisc size={size} tone="break" />}
      topBarStart={
        <>
          <WeatherBadge />
          {phase !== "resumed" && <AllowedAppButtons />}
        </>
      }
      topBarEnd={<ParentButton />}
      secondaryRow={
        hasNextActivity && (
          <View>
            <NextActivityPanel />
          </View>
        )
      }
      panel={panels[phase]}
      spokenHint={spokenHints[phase]}
    />
  );
}
