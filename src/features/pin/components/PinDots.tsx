import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Row } from "../../../components/Stack";
import { PIN_LENGTH } from "../../../core/pin/pinHash";

type Props = { digitCount: number };

const Dot = styled.View<{ $isFilled: boolean }>`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.primary};
  background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.primary : "transparent")};
`;

export function PinDots({ digitCount }: Props) {
  const { t } = useTranslation("pin");

  return (
    <Row
      accessible
      role="img"
      aria-label={t("keypad.progress", { digitCount, total: PIN_LENGTH })}
      $gap="lg"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <Dot key={index} $isFilled={index < digitCount} />
      ))}
    </Row>
  );
}
