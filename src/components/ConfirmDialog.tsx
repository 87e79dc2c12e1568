import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Modal, Portal, Text } from "react-native-paper";
import styled from "styled-components/native";

import { Button } from "./Button";
import { MutedText } from "./ColoredText";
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

const MODAL_CONTENT_STYLE = {
  width: "88%",
  maxWidth: 440,
  maxHeight: "90%",
  alignSelf: "center",
  borderRadius: 28,
} as const;

const Sheet = styled.View`
  flex-shrink: 1;
  gap: ${({ theme }) => theme.spacing.xl}px;
  padding: ${({ theme }) => theme.spacing.xl}px;
  border-radius: ${MODAL_CONTENT_STYLE.borderRadius}px;
  background-color: ${({ theme }) => theme.colors.elevation.level3};
`;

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
    <Portal>
      <Modal
        visible
        dismissable={!isLoading}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t("actions.close")}
        contentContainerStyle={MODAL_CONTENT_STYLE}
      >
        <Sheet role="alertdialog" aria-label={title}>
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
        </Sheet>
      </Modal>
    </Portal>
  );
}
