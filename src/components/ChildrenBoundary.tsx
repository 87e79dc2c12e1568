import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../atoms/queries/account";
import { listChildren } from "../atoms/queries/children";
import type { ApiSchemas } from "../core/api/types";
import { Page } from "./Page";
import { QueryStatus } from "./QueryStatus";
import { EmptyState } from "./StatusViews";

type Child = ApiSchemas["Child"];

type Props = {
  /** Without it, the account's first child is passed to `renderScreen`. */
  childId?: string;
  title: string;
  onBack: () => void;
  renderScreen: (child: Child, allChildren: Child[]) => ReactNode;
};

/** Shows a loading, error or not-found page until the child is known. */
export function ChildrenBoundary({ childId, title, onBack, renderScreen }: Props) {
  const { t } = useTranslation("setup");
  const query = useAccountQuery();
  const allChildren = listChildren(query.data);
  const child = allChildren.find(({ id }) => childId === undefined || id === childId);

  return child ? (
    renderScreen(child, allChildren)
  ) : (
    <Page title={title} onBack={onBack}>
      {query.isFetching || query.isError ? (
        <QueryStatus query={query} />
      ) : (
        <EmptyState title={t("child.missingTitle")} message={t("child.missingMessage")} />
      )}
    </Page>
  );
}
