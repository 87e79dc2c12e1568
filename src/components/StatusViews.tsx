import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { Button } from "./Button";
import { ColoredText, MutedText } from "./ColoredText";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Robot } from "./robot/Robot";

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Replaces the robot, for use inside a card. */
  icon?: IconName;
  /** Buttons that lead forward. */
  children?: ReactNode;
};

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
`;

/** The robot is white, so it needs a tint behind it on the light page. */
const RobotBackdrop = styled.View`
  width: 152px;
  height: 152px;
  border-radius: 76px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Container accessible role="progressbar" aria-label={label ?? t("loading")}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      {label !== undefined && (
        <MutedText variant="bodyLarge" $isCentered>
          {label}
        </MutedText>
      )}
    </Container>
  );
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  const { colors } = useTheme();

  return (
    <Container>
      {icon ? (
        <IconBadge icon={icon} size={56} />
      ) : (
        <RobotBackdrop>
          <Robot pose="think" size={116} isStill />
        </RobotBackdrop>
      )}
      <ColoredText
        role="heading"
        variant={icon ? "titleMedium" : "titleLarge"}
        $color={colors.onSurface}
        $isCentered
      >
        {title}
      </ColoredText>
      {message !== undefined && (
        <MutedText variant={icon ? "bodyMedium" : "bodyLarge"} $isCentered>
          {message}
        </MutedText>
      )}
      {children}
    </Container>
  );
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState title={title ?? t("loadFailedTitle")} message={message}>
      <Button label={t("actions.retry")} icon="refresh" onPress={onRetry} isLoading={isRetrying} />
    </EmptyState>
  );
}
