import type { ReactNode } from "react";
import styled, { css, useTheme } from "styled-components/native";

import { ColoredText, MutedText } from "./ColoredText";
import { Icon, type IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { PressableSurface } from "./PressableSurface";
import { Fill } from "./Stack";
import type { ToneName } from "./toneTypes";

type Props = {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

const rowLayout = css`
  min-height: 64px;
  padding: 10px 16px;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
`;

const StaticRow = styled.View`
  ${rowLayout}
`;

export const PressableRow = styled(PressableSurface)`
  ${rowLayout}
`;

export function ListRowContent({ title, description, icon, tone, isDisabled }: Props) {
  const { colors } = useTheme();
  const enabledColor = tone === "error" ? colors.error : colors.onSurface;

  return (
    <>
      {icon && <IconBadge icon={icon} tone={isDisabled ? "neutral" : tone} />}
      <Fill>
        <ColoredText variant="titleSmall" $color={isDisabled ? colors.outline : enabledColor}>
          {title}
        </ColoredText>
        {description !== undefined && <MutedText variant="bodyMedium">{description}</MutedText>}
      </Fill>
    </>
  );
}

export function ListRow(props: Props) {
  const { trailing, onPress, isDisabled } = props;

  if (!onPress) {
    return (
      <StaticRow>
        <ListRowContent {...props} />
        {trailing}
      </StaticRow>
    );
  }
  return (
    <PressableRow onPress={() => onPress()} disabled={isDisabled}>
      <ListRowContent {...props} />
      {trailing ?? <Icon name="chevron-right" />}
    </PressableRow>
  );
}
