import styled from "styled-components/native";

import { useSession, useTabletSettings } from "../../../atoms/tabletAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { Row } from "../../../components/Stack";
import { canRequestTime } from "../../../core/session";
import { BedtimeSteps, NextActivityPanel } from "../../next-activity";
import { getNextLockKind } from "../logic/nextLockKind";
import { TimeRequestButton } from "./TimeRequestButton";

const CenteredRow = styled(Row)`
  justify-content: center;
`;

/** The options that a parent can turn on: what comes next, and asking for more time. */
export function HomeExtras() {
  const { isNarrow } = useChildLayout();
  const session = useSession();
  const { nextActivityCards, bedtimeSteps } = useTabletSettings().schedule;
  const hasCards = getNextLockKind(session) === "break" && nextActivityCards.length > 0;
  const hasSteps = session.state === "bedtimeWarning" && bedtimeSteps.length > 0;
  // On a phone the button is in `HomePanel`.
  const hasTimeRequest = canRequestTime(session) && !isNarrow;

  if (!hasCards && !hasSteps && !hasTimeRequest) {
    return null;
  }
  return (
    <CenteredRow $gap="sm" $isWrapping>
      {hasCards && <NextActivityPanel />}
      {hasSteps && <BedtimeSteps />}
      {hasTimeRequest && <TimeRequestButton />}
    </CenteredRow>
  );
}
