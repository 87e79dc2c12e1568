import { expect } from "@playwright/test";

import { getResponseData } from "../../../src/core/api/client";
import { INBOX_URL } from "./Deployment";
import type { Device } from "./Device";

type Mail = { text: string; to: { address: string }[] };

async function findCode(email: string): Promise<string | undefined> {
  const response = await fetch(`${INBOX_URL}/api/email`);
  const messages = (await response.json()) as Mail[];
  return messages.findLast(({ to }) => to[0]?.address === email)?.text.match(/\b\d{6}\b/)?.[0];
}

export async function requestCode({ services }: Device, email: string): Promise<void> {
  await services.anonymousApi.POST("/api/v1/auth/codes", { body: { email } });
}

/** Waits for the code that was requested for `email`, and returns the parent token. */
export async function signInWithMailedCode({ services }: Device, email: string): Promise<string> {
  await expect.poll(() => findCode(email), { intervals: [200] }).toBeDefined();
  const body = { email, code: (await findCode(email))! };
  const credentials = await getResponseData(
    services.anonymousApi.POST("/api/v1/auth/tokens", { body }),
  );
  await services.account.signIn(credentials);
  return credentials.token;
}
