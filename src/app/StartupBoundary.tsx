import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../atoms/serviceAtoms";
import { Page } from "../components/Page";
import { ErrorState, LoadingState } from "../components/StatusViews";
import { logError } from "../core/async/logError";
import { areServicesStartedAtom } from "../core/services/createServices";

type Props = { children: ReactNode };

/** Renders `children` once the stored state has loaded. */
export function StartupBoundary({ children }: Props) {
  const { t } = useTranslation("errors");
  const services = useServices();
  const isStarted = useAtomValue(areServicesStartedAtom);
  const { mutate: start, isError } = useMutation({ mutationFn: services.start, onError: logError });

  useEffect(() => start(), [start]);

  if (isStarted) {
    return children;
  }
  return (
    <Page>
      {isError ? <ErrorState message={t("startup")} onRetry={() => start()} /> : <LoadingState />}
    </Page>
  );
}
