import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled, { useTheme } from "styled-components/native";

import { ColoredText, MutedText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import { RadioCard } from "../../../components/RadioCard";
import { Column, Fill, Row } from "../../../components/Stack";
import type { Plan, PlanId } from "../../../core/billing/types";
import { getYearlySavingPercent } from "../logic/planComparison";

type Props = { plans: Plan[]; selectedId: PlanId; onSelect: (planId: PlanId) => void };

const Option = styled(RadioCard)`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 12px 16px;
`;

const SavingBadge = styled.View`
  padding: 2px 10px;
  border-radius: ${({ theme }) => theme.shape.small}px;
  background-color: ${({ theme }) => theme.tones.break.container};
`;

export function PlanPicker({ plans, selectedId, onSelect }: Props) {
  const { t } = useTranslation("membership");
  const { colors, tones } = useTheme();
  const percent = getYearlySavingPercent(plans);

  return (
    <Column $gap="sm" role="radiogroup" aria-label={t("plans.label")}>
      {plans.map(({ id, displayPrice }) => (
        <Option key={id} isSelected={id === selectedId} onPress={() => onSelect(id)}>
          <Icon
            name={id === selectedId ? "radiobox-marked" : "radiobox-blank"}
            color={colors.primary}
          />
          <Fill>
            <Row $gap="sm" $isWrapping>
              <MutedText variant="labelLarge">{t(`plans.${id}.name`)}</MutedText>
              {id === "yearly" && percent > 0 && (
                <SavingBadge>
                  <ColoredText variant="labelMedium" $color={tones.break.onContainer}>
                    {t("plans.saving", { percent })}
                  </ColoredText>
                </SavingBadge>
              )}
            </Row>
            <Text variant="titleLarge">{t(`plans.${id}.price`, { price: displayPrice })}</Text>
          </Fill>
        </Option>
      ))}
    </Column>
  );
}
