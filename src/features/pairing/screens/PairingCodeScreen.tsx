import { useMutation } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { createPairing } from "../../../atoms/queries/pairings";
import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Hero } from "../../../components/Hero";
import { Page } from "../../../components/Page";
import { EmptyState, LoadingState } from "../../../components/StatusViews";
import { getErrorMessage } from "../../../core/api/getErrorMessage";
import { logError } from "../../../core/async/logError";
import { PendingPairing } from "../components/PendingPairing";
import { pendingPairingAtom } from "../pendingPairingAtom";

type Props = { onBack: () => void; onPaired?: () => void };

/** Shows the tablet's pairing code, and registers the tablet once a parent has entered it. */
export function PairingCodeScreen({ onBack, onPaired }: Props) {
  const { t } = useTranslation(["pairing", "common"]);
  const services = useServices();
  const [pairing, savePairing] = useAtom(pendingPairingAtom);
  const { mutate, error, isIdle, isPending } = useMutation({
    mutationFn: async () => savePairing(await createPairing(services)),
  });
  const needsFirstCode = pairing === null && isIdle;

  useEffect(() => {
    if (needsFirstCode) {
      mutate();
    }
  }, [needsFirstCode, mutate]);

  useEffect(
    () => () => {
      savePairing(null).catch(logError);
    },
    [savePairing],
  );

  function renderContent() {
    if (error) {
      return (
        <Card>
          <EmptyState
            icon="cloud-off-outline"
            title={t("code.failedTitle")}
            message={getErrorMessage(error)}
          >
            <Button icon="refresh" label={t("common:actions.retry")} onPress={mutate} />
          </EmptyState>
        </Card>
      );
    }
    return pairing && !isPending ? (
      <PendingPairing key={pairing.secret} pairing={pairing} onRenew={mutate} onPaired={onPaired} />
    ) : (
      <LoadingState label={t("code.loading")} />
    );
  }

  return (
    <Page hero={<Hero title={t("code.title")} pose="idle" />} onBack={onBack}>
      {renderContent()}
    </Page>
  );
}
