import { Text } from "react-native-paper";
import styled, { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { Fill, Row } from "../../../components/Stack";

type Props = { title: string; instructions: string[] };

const NumberBadge = styled.View`
  width: 32px;
  height: 32px;
  border-radius: 16px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

export function InstructionCard({ title, instructions }: Props) {
  const { colors } = useTheme();

  return (
    <Card title={title}>
      {instructions.map((instruction, index) => (
        <Row key={instruction} accessible>
          <NumberBadge>
            <ColoredText
              variant="labelLarge"
              maxFontSizeMultiplier={1.3}
              $color={colors.onPrimaryContainer}
            >
              {index + 1}
            </ColoredText>
          </NumberBadge>
          <Fill>
            <Text variant="bodyMedium">{instruction}</Text>
          </Fill>
        </Row>
      ))}
    </Card>
  );
}
