import styled, { useTheme } from "styled-components/native";

import { Icon, type IconName } from "./Icon";
import { PressableSurface } from "./PressableSurface";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isTinted?: boolean;
  isDisabled?: boolean;
};

const Container = styled(PressableSurface)<{ $isTinted: boolean }>`
  width: ${({ theme }) => theme.touchTarget.parent}px;
  height: ${({ theme }) => theme.touchTarget.parent}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.shape.pill}px;
  background-color: ${({ theme, $isTinted }) =>
    $isTinted ? theme.colors.surfaceVariant : "transparent"};
`;

export function IconButton({ icon, label, onPress, isTinted = false, isDisabled = false }: Props) {
  const { colors } = useTheme();
  const enabledColor = isTinted ? colors.primary : colors.onSurfaceVariant;

  return (
    <Container
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      $isTinted={isTinted}
    >
      <Icon name={icon} color={isDisabled ? colors.onSurfaceDisabled : enabledColor} />
    </Container>
  );
}
