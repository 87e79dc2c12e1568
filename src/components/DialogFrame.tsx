import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, useWindowDimensions } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";

import { Fill } from "./Stack";

type Props = {
  label: string;
  isDismissable: boolean;
  onDismiss: () => void;
  children: ReactNode;
};

const MAX_WIDTH = 440;
const MARGIN = 16;
const CORNER_RADIUS = 28;
const MODAL_CONTENT_STYLE = { alignSelf: "center", borderRadius: CORNER_RADIUS } as const;

const Root = styled(KeyboardAvoidingView)`
  flex: 1;
`;

/** Sized in points, because on iOS Paper wraps it in two views that split percentage limits. */
const Sheet = styled.View<{ $width: number; $maxHeight: number }>`
  width: ${({ $width }) => $width}px;
  max-height: ${({ $maxHeight }) => $maxHeight}px;
  gap: ${({ theme }) => theme.spacing.lg}px;
  padding: ${({ theme }) => theme.spacing.xl}px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.elevation.level3};
`;

/** A modal sheet that is centred in the safe area above the keyboard. */
export function DialogFrame({ label, isDismissable, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [visibleHeight, setVisibleHeight] = useState(height);

  return (
    <Portal>
      <Root behavior="padding">
        <Fill
          testID="dialog-area"
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        >
          <Modal
            visible
            dismissable={isDismissable}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t("actions.close")}
            contentContainerStyle={MODAL_CONTENT_STYLE}
          >
            <Sheet
              role="alertdialog"
              aria-label={label}
              $width={Math.min(MAX_WIDTH, width - 2 * MARGIN)}
              $maxHeight={visibleHeight - top - bottom - 2 * MARGIN}
            >
              {children}
            </Sheet>
          </Modal>
        </Fill>
      </Root>
    </Portal>
  );
}
