import { millisecondsInSecond } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useNow } from "../../../atoms/useNow";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/StatusViews";
import type { ApiSchemas } from "../../../core/api/types";
import { usePairingExchange } from "../hooks/usePairingExchange";
import { InstructionCard } from "./InstructionCard";
import { PairingCodeCard } from "./PairingCodeCard";

type Props = { pairing: ApiSchemas["Pairing"]; onRenew: () => void; onPaired?: () => void };

export function PendingPairing({ pairing, onRenew, onPaired }: Props) {
  const { t } = useTranslation("pairing");
  const status = usePairingExchange(pairing.secret, onPaired);
  const expiresAtMs = Date.parse(pairing.expiresAt);
  const remainingMs = expiresAtMs - useNow(millisecondsInSecond, expiresAtMs);

  if (status === "expired" || remainingMs <= 0) {
    return (
      <Card>
        <EmptyState
          icon="timer-sand-complete"
          title={t("code.expiredTitle")}
          message={t("code.expiredMessage")}
        >
          <Button icon="refresh" label={t("code.renew")} onPress={onRenew} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <PairingCodeCard
        code={pairing.code}
        remainingMs={remainingMs}
        isServerUnreachable={status === "unreachable"}
      />
      <InstructionCard
        title={t("code.instructionsTitle")}
        instructions={[
          t("code.instructions.signIn"),
          t("code.instructions.choose"),
          t("code.instructions.enter"),
        ]}
      />
    </>
  );
}
