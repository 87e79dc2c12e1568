import { useTranslation } from "react-i18next";
import styled, { css, useTheme } from "styled-components/native";

import { ColoredText } from "../ColoredText";
import { Icon } from "../Icon";
import { PressableSurface } from "../PressableSurface";
import { Picture, type PictureName } from "./Picture";

type Props = {
  name: PictureName;
  /** Minimum width in points; the card grows with its label. */
  size?: number;
  isSelected?: boolean;
  /** Makes the card a checkbox, or a button when `isSelected` is undefined. */
  onPress?: () => void;
  /** Position in an ordered list, shown in a corner. */
  stepNumber?: number;
  isNight?: boolean;
};

type FrameProps = { $size: number; $background: string; $isSelected: boolean };

function getLabelVariant(size: number) {
  if (size >= 160) {
    return "titleLarge";
  }
  return size >= 112 ? "titleMedium" : "labelMedium";
}

const frameLayout = css<FrameProps>`
  min-width: ${({ $size }) => $size}px;
  padding: 4px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.shape.card}px;
  border-width: 3px;
  border-color: ${({ theme, $isSelected, $background }) =>
    $isSelected ? theme.colors.primary : $background};
  background-color: ${({ $background }) => $background};
`;

const StaticFrame = styled.View<FrameProps>`
  ${frameLayout}
`;

const PressableFrame = styled(PressableSurface)<FrameProps>`
  ${frameLayout}
`;

const Badge = styled.View`
  position: absolute;
  top: -8px;
  left: -8px;
  width: 26px;
  height: 26px;
  border-radius: 13px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.primary};
`;

export function PictureCard({ name, size = 88, isSelected, onPress, stepNumber, isNight }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const tone = isNight ? tones.bedtime : tones.neutral;
  const label = t(`pictures.${name}`);
  const frameProps = {
    "aria-label": stepNumber === undefined ? label : `${stepNumber}. ${label}`,
    $size: size,
    $background: tone.container,
    $isSelected: isSelected === true,
  };
  const content = (
    <>
      <Picture name={name} size={Math.round(size * 0.7)} />
      <ColoredText variant={getLabelVariant(size)} $color={tone.onContainer} $isCentered>
        {label}
      </ColoredText>
      {(stepNumber !== undefined || isSelected) && (
        <Badge>
          <ColoredText variant="labelLarge" allowFontScaling={false} $color={colors.onPrimary}>
            {stepNumber ?? <Icon name="check" size={18} color={colors.onPrimary} />}
          </ColoredText>
        </Badge>
      )}
    </>
  );

  return onPress ? (
    <PressableFrame
      {...frameProps}
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      {content}
    </PressableFrame>
  ) : (
    <StaticFrame {...frameProps} accessible role="img">
      {content}
    </StaticFrame>
  );
}
