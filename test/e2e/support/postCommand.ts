import { expect, type Page } from "@playwright/test";
import { v4 as createUuid } from "uuid";

import type { DemoHousehold } from "../../../dev/fakes/demoHousehold";
import type { CommandType } from "../../../src/core/session";

/** Sends a remote command through the API, as the parent's phone does. */
export async function postCommand(
  page: Page,
  { childId, parentToken }: DemoHousehold,
  type: CommandType,
): Promise<void> {
  const response = await page.request.post(`/api/v1/children/${childId}/commands`, {
    headers: { Authorization: `Bearer ${parentToken}` },
    data: { id: createUuid(), type, payload: {} },
  });
  await expect(response).toBeOK();
}
