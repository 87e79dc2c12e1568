import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { useSession, useTabletSettings } from "../../../atoms/tabletAtoms";
import { ChildButton } from "../../../components/child/ChildButton";
import { Row } from "../../../components/Stack";
import { logError } from "../../../core/async/logError";
import { canRequestTime } from "../../../core/session";
import { BedtimeSteps, NextActivityPanel } from "../../next-activity";
import { getNextLockKind } from "../logic/nextLockKind";

const CenteredRow = styled(Row)`
  justify-content: center;
`;

/** The options that a parent can turn on: what comes next, and asking for more time. */
export function HomeExtras() {
  const { t } = useTranslation("child");
  const { tablet } = useServices();
  const session = useSession();
  const { nextActivityCards, bedtimeSteps } = useTabletSettings().schedule;
  const hasCards = getNextLockKind(session) === "break" && nextActivityCards.length > 0;
  const hasSteps = session.state === "bedtimeWarning" && bedtimeSteps.length > 0;
  const hasTimeRequest = canRequestTime(session);

  if (!hasCards && !hasSteps && !hasTimeRequest) {
    return null;
  }
  return (
    <CenteredRow $gap="sm" $isWrapping>
      {hasCards && <NextActivityPanel />}
      {hasSteps && <BedtimeSteps />}
      {hasTimeRequest && (
        <ChildButton
          variant="secondary"
          tone="play"
          icon="clock-plus-outline"
          label={t("timeRequest.action")}
          onPress={() => tablet.requestMoreTime().catch(logError)}
        />
      )}
    </CenteredRow>
  );
}
