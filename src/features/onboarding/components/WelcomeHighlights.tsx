import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { MutedText } from "../../../components/ColoredText";
import type { IconName } from "../../../components/Icon";
import { IconBadge } from "../../../components/IconBadge";
import { Column, Row } from "../../../components/Stack";
import type { ToneName } from "../../../components/toneTypes";

const HIGHLIGHTS = [
  { name: "warning", icon: "bell-ring-outline", tone: "warning" },
  { name: "break", icon: "leaf", tone: "break" },
  { name: "bedtime", icon: "weather-night", tone: "play" },
] as const satisfies { name: string; icon: IconName; tone: ToneName }[];

const Container = styled(Row)`
  align-items: flex-start;
  margin-top: auto;
  margin-bottom: auto;
`;

const Highlight = styled(Column)`
  flex: 1;
  align-items: center;
`;

export function WelcomeHighlights() {
  const { t } = useTranslation("setup");

  return (
    <Container $gap="sm">
      {HIGHLIGHTS.map(({ name, icon, tone }) => (
        <Highlight key={name} $gap="sm">
          <IconBadge icon={icon} tone={tone} size={56} />
          <MutedText variant="bodyMedium" $isCentered>
            {t(`welcome.highlights.${name}`)}
          </MutedText>
        </Highlight>
      ))}
    </Container>
  );
}
