import { useTranslation } from "react-i18next";

import { useFamilyQuery } from "../../../atoms/queries/family";
import type { AppBarAction } from "../../../components/AppBar";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { ListGroup } from "../../../components/ListGroup";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import type { ApiSchemas } from "../../../core/api/types";
import { ChildList } from "./ChildList";
import { CoparentOptions } from "./CoparentOptions";
import { HouseholdHeader } from "./HouseholdHeader";
import { InviteCard } from "./InviteCard";
import { InviteRow } from "./InviteRow";
import { MemberList } from "./MemberList";
import { OtherHouseholdList } from "./OtherHouseholdList";

export type FamilyPageProps = {
  actions: AppBarAction[];
  onAddChild: () => void;
  onCreateHousehold: () => void;
  onEditChild: (childId: string) => void;
  onRemoveMember: (member: ApiSchemas["Member"]) => void;
  onOpenMembership: () => void;
};

type Props = FamilyPageProps & { household: ApiSchemas["Household"] };

export function HouseholdPage(props: Props) {
  const { household, actions, onAddChild, onEditChild, onRemoveMember, onOpenMembership } = props;
  const { t } = useTranslation("family");
  const familyQuery = useFamilyQuery(household.id);
  const family = familyQuery.data;
  const isOwner = household.role === "owner";

  const parentSections = family && (
    <>
      <MemberList members={family.members} onRemove={isOwner ? onRemoveMember : undefined} />
      {isOwner ? (
        <InviteCard household={household} family={family} onOpenMembership={onOpenMembership} />
      ) : (
        <CoparentOptions household={household} />
      )}
      {family.invites.length > 0 && (
        <ListGroup title={t("invites.title")}>
          {family.invites.map((invite) => (
            <InviteRow key={invite.id} invite={invite} canResend={household.membership.isActive} />
          ))}
        </ListGroup>
      )}
    </>
  );

  return (
    <Page
      title={t("title")}
      actions={actions}
      secondaryColumn={
        <>
          {parentSections ?? (
            <QueryStatus query={familyQuery} sectionErrorTitle={t("parentsLoadFailed")} />
          )}
          <OtherHouseholdList onCreate={props.onCreateHousehold} />
        </>
      }
    >
      {family && <ErrorNotice error={familyQuery.error} onRetry={familyQuery.refetch} />}
      <HouseholdHeader household={household} onOpenMembership={onOpenMembership} />
      <ChildList household={household} onAddChild={onAddChild} onEditChild={onEditChild} />
    </Page>
  );
}
