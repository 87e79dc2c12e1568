import { useTranslation } from "react-i18next";

import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import type { ApiSchemas } from "../../../core/api/types";

type Props = {
  household: ApiSchemas["Household"];
  onAddChild: () => void;
  onEditChild: (childId: string) => void;
};

export function ChildList({ household, onAddChild, onEditChild }: Props) {
  const { t } = useTranslation("family");

  return (
    <ListGroup title={t("children.title")}>
      {household.children.map(({ id, nickname, age, tablet }) => (
        <ListRow
          key={id}
          icon="emoticon-happy-outline"
          tone="break"
          title={nickname}
          description={t(`children.description.${tablet?.mode ?? "none"}`, { age })}
          onPress={() => onEditChild(id)}
        />
      ))}
      <ListRow icon="plus" tone="neutral" title={t("children.add")} onPress={onAddChild} />
    </ListGroup>
  );
}
