import styled from "styled-components/native";

import { useSession } from "../../../atoms/tabletAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { Row } from "../../../components/Stack";
import { canRequestTime } from "../../../core/session";
import { TodayLearningCard } from "../../learning";
import { TimeRequestButton } from "./TimeRequestButton";

/** At 100% text size. Larger text wraps the button onto its own line. */
const CARD_WIDTH = 200;
const BUTTON_WIDTH = 112;

const PanelRow = styled(Row)`
  align-items: stretch;
`;

const Cell = styled.View<{ $width: number }>`
  flex: ${({ $width }) => `${$width} 1 ${$width}px`};
`;

/** Today's learning. On a phone the request for more time shares its row. */
export function HomePanel() {
  const { isNarrow, fontScale } = useChildLayout();
  const hasTimeRequest = canRequestTime(useSession()) && isNarrow;

  if (!hasTimeRequest) {
    return <TodayLearningCard />;
  }
  return (
    <PanelRow $gap="sm" $isWrapping>
      <Cell $width={CARD_WIDTH * fontScale}>
        <TodayLearningCard />
      </Cell>
      <Cell $width={BUTTON_WIDTH * fontScale}>
        <TimeRequestButton isStacked />
      </Cell>
    </PanelRow>
  );
}
