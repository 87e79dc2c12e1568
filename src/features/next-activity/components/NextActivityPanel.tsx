import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { useChildLayout } from "../../../components/child/useChildLayout";
import { Icon } from "../../../components/Icon";
import { PictureCard } from "../../../components/pictures/PictureCard";
import { PressableSurface } from "../../../components/PressableSurface";
import { Row } from "../../../components/Stack";
import { useNextActivity } from "../hooks/useNextActivity";
import { PictureBoard, PictureRow } from "./PictureBoard";

const FirstThenCard = styled(PressableSurface)<{ $isCompact: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  padding: ${({ $isCompact }) => ($isCompact ? 8 : 12)}px 8px;
  border-radius: ${({ theme }) => theme.shape.childCard}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Offers the parent's picture cards, then shows the choice as "first break, then …". */
export function NextActivityPanel() {
  const { t } = useTranslation("child");
  const { isCompact } = useChildLayout();
  const { cards, chosenCard, summary, chooseCard } = useNextActivity();
  const cardSize = isCompact ? 72 : 84;
  const labelVariant = isCompact ? "titleMedium" : "headlineSmall";

  if (cards.length === 0) {
    return null;
  }
  if (chosenCard === undefined) {
    return (
      <PictureBoard title={t("nextActivity.title")}>
        {cards.map((card) => (
          <PictureCard key={card} name={card} size={cardSize} onPress={() => chooseCard(card)} />
        ))}
      </PictureBoard>
    );
  }
  return (
    <FirstThenCard
      aria-label={t("nextActivity.change", { summary })}
      onPress={() => chooseCard(null)}
      $isCompact={isCompact}
    >
      <PictureRow $gap={isCompact ? "sm" : "xl"}>
        <Row $gap={isCompact ? "sm" : "lg"}>
          <Text variant={labelVariant}>{t("nextActivity.first")}</Text>
          <PictureCard name="rest" size={cardSize} />
        </Row>
        <Icon name="arrow-right" size={isCompact ? 24 : 36} />
        <Row $gap={isCompact ? "sm" : "lg"}>
          <Text variant={labelVariant}>{t("nextActivity.then")}</Text>
          <PictureCard name={chosenCard} size={cardSize} />
        </Row>
      </PictureRow>
    </FirstThenCard>
  );
}
