import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { Button } from "./Button";
import { MutedText } from "./ColoredText";
import { DialogFrame } from "./DialogFrame";
import { Column, Row } from "./Stack";

type Props = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

const Actions = styled(Row)`
  justify-content: flex-end;
`;

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();

  if (!isVisible) {
    return null;
  }
  return (
    <DialogFrame label={title} isDismissable={!isLoading} onDismiss={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {message !== undefined && <MutedText variant="bodyLarge">{message}</MutedText>}
          {children}
        </Column>
      </ScrollView>
      <Actions $gap="sm" $isWrapping>
        <Button
          variant="text"
          label={cancelLabel ?? t("actions.cancel")}
          isDisabled={isLoading}
          onPress={onCancel}
        />
        <Button
          tone={isDestructive ? "error" : "play"}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </Actions>
    </DialogFrame>
  );
}
