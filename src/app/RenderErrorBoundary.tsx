import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { useServices } from "../atoms/serviceAtoms";
import { Page } from "../components/Page";
import { ErrorState } from "../components/StatusViews";

type Props = { children: ReactNode };

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation("errors");

  return (
    <Page>
      <ErrorState message={t("unexpected")} onRetry={() => resetErrorBoundary()} />
    </Page>
  );
}

/** Keeps the process, and so the timers, alive after a render error. A retry needs the PIN again. */
export function RenderErrorBoundary({ children }: Props) {
  const { parentGate } = useServices();

  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={() => parentGate.close()}>
      {children}
    </ErrorBoundary>
  );
}
