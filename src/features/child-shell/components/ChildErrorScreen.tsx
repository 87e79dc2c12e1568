import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { EmptyState } from "../../../components/StatusViews";
import { AllowedAppButtons } from "./AllowedAppButtons";
import { ParentButton } from "./ParentButtons";

/** Replaces a child screen that failed to render. The PIN and the allowed apps stay in reach. */
export function ChildErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation(["child", "common"]);

  return (
    <Page>
      <EmptyState title={t("renderError.title")} message={t("renderError.message")}>
        <Button
          label={t("common:actions.retry")}
          icon="refresh"
          onPress={() => resetErrorBoundary()}
        />
        <ParentButton />
        <AllowedAppButtons />
      </EmptyState>
    </Page>
  );
}
