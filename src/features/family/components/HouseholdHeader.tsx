import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import { PressableSurface } from "../../../components/PressableSurface";
import { Fill } from "../../../components/Stack";
import type { ApiSchemas } from "../../../core/api/types";
import { useMembershipSummary } from "../../membership";

type Props = { household: ApiSchemas["Household"]; onOpenMembership: () => void };

const Container = styled(PressableSurface)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.shape.card}px;
  background-color: ${({ theme }) => theme.tones.play.container};
`;

export function HouseholdHeader({ household, onOpenMembership }: Props) {
  const color = useTheme().tones.play.onContainer;
  const { title } = useMembershipSummary(household.membership);

  return (
    <Container onPress={() => onOpenMembership()}>
      <Icon name="home-heart" size={40} color={color} />
      <Fill>
        <ColoredText variant="titleLarge" $color={color}>
          {household.name}
        </ColoredText>
        <ColoredText variant="bodyMedium" $color={color}>
          {title}
        </ColoredText>
      </Fill>
      <Icon name="chevron-right" color={color} />
    </Container>
  );
}
