import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { signedInParentAtom } from "../../../core/account/ParentAccount";
import type { ApiSchemas } from "../../../core/api/types";

type Member = ApiSchemas["Member"];

type Props = {
  members: Member[];
  /** Given only for the owner. */
  onRemove?: (member: Member) => void;
};

export function MemberList({ members, onRemove }: Props) {
  const { t } = useTranslation("family");
  const ownUserId = useAtomValue(signedInParentAtom)?.id;

  return (
    <ListGroup title={t("members.title")}>
      {members.map((member) => {
        const role = t(`members.roles.${member.role}`);
        const isOwner = member.role === "owner";
        return (
          <ListRow
            key={member.id}
            icon={isOwner ? "crown-outline" : "account"}
            title={member.email}
            description={member.userId === ownUserId ? t("members.you", { role }) : role}
            trailing={
              onRemove &&
              !isOwner && (
                <IconButton
                  icon="account-remove-outline"
                  label={t("members.remove", { email: member.email })}
                  onPress={() => onRemove(member)}
                />
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
