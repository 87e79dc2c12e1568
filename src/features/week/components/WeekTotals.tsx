import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { Row } from "../../../components/Stack";
import { formatHoursAndMinutes } from "../../../core/overview/formatTime";
import type { WeekSummary } from "../logic/weekSummary";
import { formatDailyAverage, type WeekTextOptions } from "../logic/weekText";

type Props = { week: WeekSummary; playContext: WeekTextOptions["playContext"] };

const Totals = styled(Row)`
  justify-content: space-between;
`;

const Total = styled.View`
  max-width: 100%;
`;

export function WeekTotals({ week, playContext }: Props) {
  const { t } = useTranslation("week");
  const color = useTheme().tones.play.onContainer;
  const totals = [
    { label: t("playTime", { context: playContext }), value: formatHoursAndMinutes(week.playMs) },
    { label: t("breaks"), value: week.breakCount },
    { label: t("topics"), value: week.topics.length },
  ];
  const notes = [formatDailyAverage(week), playContext && t("elapsedNote")].filter(Boolean);

  return (
    <Card tone="play">
      <Totals $isWrapping>
        {totals.map(({ label, value }) => (
          <Total
            key={label}
            accessible
            role="group"
            aria-label={t("share.total", { label, value })}
          >
            <ColoredText variant="labelMedium" $color={color}>
              {label}
            </ColoredText>
            <ColoredText variant="headlineMedium" $color={color}>
              {value}
            </ColoredText>
          </Total>
        ))}
      </Totals>
      {notes.map((note) => (
        <ColoredText key={note} variant="bodyMedium" $color={color}>
          {note}
        </ColoredText>
      ))}
    </Card>
  );
}
