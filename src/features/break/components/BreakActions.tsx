import { useTranslation } from "react-i18next";

import { ChildButton } from "../../../components/child/ChildButton";
import { Column, Row } from "../../../components/Stack";
import { useIsLearningAvailable } from "../../learning";

export type BreakActionHandlers = {
  onLearn: () => void;
  onBreathe: () => void;
  onShowIdeas: () => void;
};

type Props = BreakActionHandlers & { isSingleRow: boolean };

export function BreakActions({ isSingleRow, onLearn, onBreathe, onShowIdeas }: Props) {
  const { t } = useTranslation("child");
  const rowButtonProps = { isFlexible: true, isStacked: isSingleRow };
  const learnButton = useIsLearningAvailable() && (
    <ChildButton
      {...(isSingleRow && rowButtonProps)}
      icon="puzzle"
      label={t("break.learn")}
      onPress={onLearn}
    />
  );

  return (
    <Column $gap="sm">
      {!isSingleRow && learnButton}
      <Row $gap="sm" $isWrapping>
        {isSingleRow && learnButton}
        <ChildButton
          {...rowButtonProps}
          variant="secondary"
          icon="weather-windy"
          label={t("break.breathe")}
          onPress={onBreathe}
        />
        <ChildButton
          {...rowButtonProps}
          variant="secondary"
          icon="lightbulb-on-outline"
          label={t("break.ideas")}
          onPress={onShowIdeas}
        />
      </Row>
    </Column>
  );
}
