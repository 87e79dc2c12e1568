import { useMutation } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { atom, useAtom, useAtomValue } from "jotai";
import { useState } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { signedInParentAtom } from "../../../core/account/ParentAccount";

const CODE_LIFETIME_MS = 10 * millisecondsInMinute;

/** Outlives the screen: a tablet relocks while the parent reads the code in a mail app. */
const sentCodeAtom = atom<{ email: string | undefined; expiresAtMs: number } | null>(null);

export function useConfirmationCode() {
  const { account, clock } = useServices();
  const email = useAtomValue(signedInParentAtom)?.email;
  const [sentCode, setSentCode] = useAtom(sentCodeAtom);
  const [isSent, setIsSent] = useState(
    () => sentCode !== null && sentCode.email === email && clock.getNowMs() < sentCode.expiresAtMs,
  );
  const request = useMutation({
    mutationFn: () => account.api.POST("/api/v1/auth/confirmation-codes"),
    onSuccess: () => {
      setSentCode({ email, expiresAtMs: clock.getNowMs() + CODE_LIFETIME_MS });
      setIsSent(true);
    },
  });

  return { email, isSent, request, markUsed: () => setSentCode(null) };
}
