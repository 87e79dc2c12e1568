import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { useSession } from "../../../atoms/tabletAtoms";
import { ChildButton } from "../../../components/child/ChildButton";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { Row } from "../../../components/Stack";
import { logError } from "../../../core/async/logError";
import { canRequestTime } from "../../../core/session";
import { TodayLearningCard } from "../../learning";

/** At 100% text size. Larger text wraps the button onto its own line. */
const CARD_MIN_WIDTH = 200;
const BUTTON_WIDTHS = { compact: 124, regular: 156 };

const PanelRow = styled(Row)`
  flex-grow: 1;
  align-items: stretch;
  align-content: stretch;
  justify-content: center;
`;

const Cell = styled.View<{ $width: number; $isGrowing?: boolean }>`
  flex: ${({ $isGrowing }) => ($isGrowing ? 1 : 0)} 1 ${({ $width }) => $width}px;
`;

/** Today's learning, and beside it the request for more time while that is possible. */
export function HomePanel() {
  const { t } = useTranslation("child");
  const { tablet } = useServices();
  const { isCompact, fontScale } = useChildLayout();
  const hasTimeRequest = canRequestTime(useSession());

  return (
    <PanelRow $gap={isCompact ? "sm" : "lg"} $isWrapping>
      <Cell $width={CARD_MIN_WIDTH * fontScale} $isGrowing>
        <TodayLearningCard />
      </Cell>
      {hasTimeRequest && (
        <Cell $width={BUTTON_WIDTHS[isCompact ? "compact" : "regular"] * fontScale}>
          <ChildButton
            variant="secondary"
            tone="play"
            icon="clock-plus-outline"
            label={t("timeRequest.action")}
            isStacked
            isFlexible
            onPress={() => tablet.requestMoreTime().catch(logError)}
          />
        </Cell>
      )}
    </PanelRow>
  );
}
