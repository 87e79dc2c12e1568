import styled, { useTheme } from "styled-components/native";

import { Button } from "./Button";
import { ColoredText } from "./ColoredText";
import { useAnnouncement } from "./hooks/useAnnouncement";
import { Icon, type IconName } from "./Icon";
import { Fill } from "./Stack";
import type { ToneName } from "./toneTypes";

type Props = {
  message: string;
  title?: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
};

const DEFAULT_ICONS: Record<ToneName, IconName> = {
  play: "information-outline",
  neutral: "information-outline",
  warning: "alert-outline",
  break: "check-circle-outline",
  bedtime: "weather-night",
  error: "alert-circle-outline",
};

const Container = styled.View<{ $tone: ToneName }>`
  flex-direction: row;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 14px 16px;
  border-radius: ${({ theme }) => theme.shape.medium}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].container};
`;

const Body = styled(Fill)`
  justify-content: center;
`;

const ActionArea = styled.View`
  align-items: flex-start;
  margin-top: ${({ theme }) => theme.spacing.md}px;
`;

export function Notice({ message, title, tone = "neutral", icon, action }: Props) {
  const color = useTheme().tones[tone].onContainer;
  const isError = tone === "error";
  useAnnouncement(isError ? message : undefined);

  return (
    <Container $tone={tone}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
      <Body>
        {title !== undefined && (
          <ColoredText variant="titleSmall" $color={color}>
            {title}
          </ColoredText>
        )}
        <ColoredText role={isError ? "alert" : undefined} variant="bodyMedium" $color={color}>
          {message}
        </ColoredText>
        {action && (
          <ActionArea>
            <Button variant="surface" tone={tone === "neutral" ? "play" : tone} {...action} />
          </ActionArea>
        )}
      </Body>
    </Container>
  );
}
