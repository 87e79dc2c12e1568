import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../../../atoms/queries/account";
import { type DeletionTarget, useDeletionMutation } from "../../../atoms/queries/privacy";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { ConfirmationPage } from "../../confirmation";
import { listConsequences } from "../logic/deletionConsequences";

type Props = { target: DeletionTarget; onBack: () => void; onDone: () => void };

export function DeletionScreen({ target, onBack, onDone }: Props) {
  const { t } = useTranslation("settings");
  const showSnackbar = useShowSnackbar();
  const accountQuery = useAccountQuery();
  const nickname = target.kind === "child" ? target.name : "";
  const title = t(`deletion.${target.kind}.title`, { nickname });
  const deletion = useDeletionMutation(target, () =>
    showSnackbar(t(`deletion.${target.kind}.done`, { nickname })),
  );

  // Deleting an account also deletes its households, so they must be known and named first.
  return accountQuery.data ? (
    <ConfirmationPage
      title={title}
      consequences={listConsequences(target, accountQuery.data.households, t)}
      confirmLabel={t("deletion.confirm")}
      mutation={deletion}
      onBack={onBack}
      onDone={onDone}
    />
  ) : (
    <Page title={title} onBack={onBack}>
      <QueryStatus query={accountQuery} />
    </Page>
  );
}
