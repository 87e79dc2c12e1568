import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "styled-components/native";

import { Icon } from "../../../components/Icon";
import { ListGroup } from "../../../components/ListGroup";
import { ListRowContent, PressableRow } from "../../../components/ListRow";
import type { ApiSchemas } from "../../../core/api/types";

type Props = {
  options: ApiSchemas["Child"][];
  selectedId: string;
  onSelect: (childId: string) => void;
};

export function ChildRadioGroup({ options, selectedId, onSelect }: Props) {
  const { t } = useTranslation("pairing");
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t("childChoice.label")}>
      <ListGroup>
        {options.map(({ id, nickname, age, tablet }) => (
          <PressableRow
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
          >
            <ListRowContent
              icon="emoticon-happy-outline"
              title={nickname}
              description={t(tablet ? "childChoice.withTablet" : "childChoice.withoutTablet", {
                age,
              })}
            />
            <Icon
              name={id === selectedId ? "radiobox-marked" : "radiobox-blank"}
              color={colors.primary}
            />
          </PressableRow>
        ))}
      </ListGroup>
    </View>
  );
}
