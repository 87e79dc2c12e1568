import { useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../../../../components/ColoredText";
import { Icon } from "../../../../components/Icon";
import { AnswerPicture } from "../../../../components/illustration";
import { PressableSurface } from "../../../../components/PressableSurface";
import { useActivityLayout } from "../../hooks/useActivityLayout";
import { useTransitionDuration } from "../../hooks/useTransitionDuration";
import type { Choice } from "../../logic/question";

export type ChoiceStatus = "available" | "hinted" | "rejected" | "correct";

type Props = {
  choice: Choice;
  status: ChoiceStatus;
  /** True in a vertical list, where the picture sits beside the label. */
  isListItem: boolean;
  isDraggable: boolean;
  onSelect: () => void;
};

const RETURN_DURATION_MS = 240;
const TALL_PICTURE_SCALE = 1.3;

const Container = styled(Animated.View)<{ $isListItem: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $isListItem }) => ($isListItem ? "auto" : "0px")};
`;

const Surface = styled(PressableSurface)<{
  $status: ChoiceStatus;
  $isListItem: boolean;
  $gap: number;
}>`
  flex-grow: 1;
  flex-direction: ${({ $isListItem }) => ($isListItem ? "row" : "column")};
  align-items: center;
  justify-content: ${({ $isListItem }) => ($isListItem ? "flex-start" : "center")};
  min-height: ${({ theme, $gap }) => Math.max(theme.touchTarget.child, $gap * 5.5)}px;
  gap: ${({ $gap }) => $gap}px;
  padding: ${({ $gap, $isListItem }) => ($isListItem ? `${$gap / 2}px ${$gap * 2}px` : `${$gap}px ${$gap / 2}px`)};
  border-radius: ${({ $gap }) => 16 + $gap}px;
  border-width: 4px;
  border-style: ${({ $status }) => ($status === "hinted" ? "dashed" : "solid")};
  border-color: ${({ theme, $status }) =>
    $status === "hinted" || $status === "correct"
      ? theme.tones.break.color
      : theme.tones.play.container};
  background-color: ${({ theme }) => theme.colors.surface};
  ${({ $status }) => $status === "rejected" && "opacity: 0.45;"}
`;

const CheckMark = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
`;

/** An answer that is chosen by a tap, or by dragging its centre above its list, onto the question. */
export function ChoiceCard({ choice, status, isListItem, isDraggable, onSelect }: Props) {
  const { t } = useTranslation("activity");
  const { colors, tones } = useTheme();
  const { isCompact, isPhone, isTall, gap, textVariant } = useActivityLayout();
  const duration = useTransitionDuration(RETURN_DURATION_MS);
  const [centerY, setCenterY] = useState(0);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isEnabled = status === "available" || status === "hinted";

  const pan = usePanGesture({
    enabled: isEnabled && isDraggable,
    testID: `choice-${choice.label}`,
    onUpdate: ({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    },
    onDeactivate: ({ translationY, canceled }) => {
      offsetX.set(withTiming(0, { duration }));
      offsetY.set(withTiming(0, { duration }));
      if (!canceled && centerY + translationY < 0) scheduleOnRN(onSelect);
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: offsetY.get() === 0 ? 0 : 1,
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  const { label, picture } = choice;
  const statusLabels: Partial<Record<ChoiceStatus, string>> = {
    correct: t("question.correctChoiceLabel", { label }),
    hinted: t("question.hintedChoiceLabel", { label }),
  };
  const tabletPictureSize = (isCompact ? 104 : 152) * (isTall ? TALL_PICTURE_SCALE : 1);
  const tilePictureSize = isPhone ? 76 : tabletPictureSize;

  return (
    <Container
      $isListItem={isListItem}
      style={dragStyle}
      onLayout={({ nativeEvent: { layout } }) => setCenterY(layout.y + layout.height / 2)}
    >
      <GestureDetector gesture={pan}>
        <Surface
          aria-label={statusLabels[status] ?? label}
          disabled={!isEnabled}
          onPress={onSelect}
          $status={status}
          $isListItem={isListItem}
          $gap={gap}
        >
          {picture && <AnswerPicture picture={picture} size={isListItem ? 56 : tilePictureSize} />}
          <ColoredText variant={textVariant} $color={colors.onSurface} $isCentered={!isListItem}>
            {label}
          </ColoredText>
          {status === "correct" && (
            <CheckMark>
              <Icon name="check-circle" size={isPhone ? 24 : 40} color={tones.break.color} />
            </CheckMark>
          )}
        </Surface>
      </GestureDetector>
    </Container>
  );
}
