import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { useRobotSpeech } from "../../../atoms/useRobotSpeech";
import { ChildButton } from "../../../components/child/ChildButton";
import { Page } from "../../../components/Page";
import { Row } from "../../../components/Stack";
import { EmptyState } from "../../../components/StatusViews";
import { useBlockBackButton } from "../hooks/useBlockBackButton";
import { useWordingContext } from "../hooks/useWordingContext";
import { AllowedAppButtons } from "./AllowedAppButtons";
import { ParentButton } from "./ParentButtons";

/**
 * Replaces a child screen that failed to render, and keeps the PIN and the allowed apps available.
 * It avoids `ChildFrame`, which may be the component that threw.
 */
export function ChildErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation(["child", "common"]);
  const title = t("renderError.title");
  const message = t("renderError.message", { context: useWordingContext() });
  useRobotSpeech(`${title}. ${message}`);
  useBlockBackButton();

  return (
    <Page>
      <EmptyState title={title} message={message}>
        <ChildButton
          label={t("common:actions.retry")}
          icon="refresh"
          tone="play"
          onPress={resetErrorBoundary}
        />
        <ParentButton />
        <Row $gap="sm" $isWrapping>
          <AllowedAppButtons />
        </Row>
      </EmptyState>
    </Page>
  );
}
