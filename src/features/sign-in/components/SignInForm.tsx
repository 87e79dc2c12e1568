import { useState } from "react";

import type { ParentCredentials } from "../../../core/account/ParentAccount";
import { EmailForm } from "./EmailForm";
import { type CodeSource, SignInCodeForm } from "./SignInCodeForm";

type Props = {
  /** Starts at the code step, for a code that was already sent to this address. */
  codeRecipient?: string;
  onCodeSent?: (email: string) => void;
  /** The form stores nothing itself. A rejection is shown to the user. */
  onSignedIn: (credentials: ParentCredentials) => Promise<void>;
};

/** Asks for an e-mail address, then for the one-time code sent to it. */
export function SignInForm({ codeRecipient, onCodeSent, onSignedIn }: Props) {
  const [email, setEmail] = useState(codeRecipient ?? "");
  const [codeSource, setCodeSource] = useState<CodeSource | null>(
    codeRecipient ? "existing" : null,
  );

  function showCodeForm(recipient: string, source: CodeSource) {
    setEmail(recipient);
    setCodeSource(source);
    onCodeSent?.(recipient);
  }

  return codeSource ? (
    <SignInCodeForm
      email={email}
      codeSource={codeSource}
      onSignedIn={onSignedIn}
      onChangeEmail={() => setCodeSource(null)}
    />
  ) : (
    <EmailForm
      initialEmail={email}
      onCodeSent={(recipient) => showCodeForm(recipient, "sent")}
      onUseExistingCode={(recipient) => showCodeForm(recipient, "existing")}
    />
  );
}
