import { useState } from "react";

import type { ParentCredentials } from "../../../core/account/ParentAccount";
import { EmailForm } from "./EmailForm";
import { SignInCodeForm } from "./SignInCodeForm";

type Props = {
  initialEmail?: string;
  /** The form stores nothing itself. A rejection is shown to the user. */
  onSignedIn: (credentials: ParentCredentials) => Promise<void>;
};

/** Asks for an e-mail address, then for the one-time code sent to it. */
export function SignInForm({ initialEmail = "", onSignedIn }: Props) {
  const [email, setEmail] = useState(initialEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <SignInCodeForm
      email={email}
      onSignedIn={onSignedIn}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  ) : (
    <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
  );
}
