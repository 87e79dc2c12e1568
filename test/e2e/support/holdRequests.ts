import type { Page } from "@playwright/test";

function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set: () => undefined });
}

/** Leaves the requests that match `urlPattern` pending, for longer than the app's timeout. */
export async function holdRequests(page: Page, urlPattern: string): Promise<void> {
  await page.evaluate(disableRequestTimeout);
  await page.route(urlPattern, () => undefined);
}
