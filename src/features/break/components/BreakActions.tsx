import { useTranslation } from "react-i18next";

import { ChildButton } from "../../../components/child/ChildButton";
import { Column, Row } from "../../../components/Stack";
import { useIsLearningAvailable } from "../../learning";

export type BreakActionHandlers = {
  onLearn: () => void;
  onBreathe: () => void;
  onShowIdeas: () => void;
};

export function BreakActions({ onLearn, onBreathe, onShowIdeas }: BreakActionHandlers) {
  const { t } = useTranslation("child");
  const isLearningAvailable = useIsLearningAvailable();

  return (
    <Column $gap="sm">
      {isLearningAvailable && (
        <ChildButton icon="puzzle" label={t("break.learn")} onPress={onLearn} />
      )}
      <Row $gap="sm" $isWrapping>
        <ChildButton
          variant="secondary"
          icon="weather-windy"
          label={t("break.breathe")}
          isFlexible
          onPress={onBreathe}
        />
        <ChildButton
          variant="secondary"
          icon="lightbulb-on-outline"
          label={t("break.ideas")}
          isFlexible
          onPress={onShowIdeas}
        />
      </Row>
    </Column>
  );
}
