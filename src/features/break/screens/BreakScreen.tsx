import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../../atoms/serviceAtoms";
import { useSession } from "../../../atoms/tabletAtoms";
import { ChildButton } from "../../../components/child/ChildButton";
import { logError } from "../../../core/async/logError";
import type { SessionState } from "../../../core/session";
import {
  AllowedAppButtons,
  ParentButton,
  ResumePinButton,
  SessionDisc,
  useBlockBackButton,
} from "../../child-shell";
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
  const phase = LOCKED_PHASES[useSession().state] ?? "resumed";
  const encouragement = useEncouragement();
  const hasNextActivity = useNextActivity().cards.length > 0 && phase !== "resumed";
  useBlockBackButton();
  useKeepAwakeWhileWaiting();

  const panels = {
    running: <BreakActions {...actionHandlers} />,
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
    />
  );
}
