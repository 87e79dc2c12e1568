import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { ColoredText, MutedText } from "../../../components/ColoredText";
import { IconButton } from "../../../components/IconButton";
import { Fill, Row } from "../../../components/Stack";
import { MAX_WEEKS_AGO } from "../logic/weekRange";

type Props = { rangeText: string; weeksAgo: number; onChange: (weeksAgo: number) => void };

export function WeekPager({ rangeText, weeksAgo, onChange }: Props) {
  const { t } = useTranslation("week");
  const { colors } = useTheme();
  const isOldest = weeksAgo === MAX_WEEKS_AGO;

  return (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("earlierWeek")}
          isTinted
          isDisabled={isOldest}
          onPress={() => onChange(weeksAgo + 1)}
        />
        <Fill aria-live="polite">
          <ColoredText role="heading" variant="titleMedium" $color={colors.onSurface} $isCentered>
            {rangeText}
          </ColoredText>
          <MutedText variant="bodyMedium" $isCentered>
            {weeksAgo === 0 ? t("lastSevenDays") : t("weeksAgo", { count: weeksAgo })}
          </MutedText>
        </Fill>
        <IconButton
          icon="chevron-right"
          label={t("laterWeek")}
          isTinted
          isDisabled={weeksAgo === 0}
          onPress={() => onChange(weeksAgo - 1)}
        />
      </Row>
      {isOldest && (
        <MutedText variant="bodyMedium" $isCentered>
          {t("oldestWeek")}
        </MutedText>
      )}
    </>
  );
}
