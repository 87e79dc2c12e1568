import { expect, type Locator, type Page } from "@playwright/test";
import { v4 as createUuid } from "uuid";

import { DEMO_PIN, type DemoHousehold } from "../../../dev/fakes/demoHousehold";
import { enterPin } from "./setupActions";

export async function openParentArea(tablet: Page): Promise<void> {
  await tablet.getByRole("button", { name: "Grown-ups" }).click();
  await enterPin(tablet, DEMO_PIN);
  await expect(tablet.getByRole("tab", { name: "Today" })).toBeVisible();
}

export function openTab(page: Page, name: "Today" | "Remote"): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** A snackbar that fades during a capture fails axe's contrast check. */
export async function waitForSnackbarToClose(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByText(text)).toBeHidden();
}

export function getCommandRows(page: Page, title: string): Locator {
  return page
    .getByRole("list", { name: "Commands" })
    .getByRole("listitem")
    .filter({ hasText: title });
}

export function getActivityRows(page: Page): Locator {
  return page.getByRole("list", { name: "Today’s activity" }).getByRole("listitem");
}

/** Adds a child through the API, and returns the household as seeding needs it for that child. */
export async function createSibling(
  page: Page,
  household: DemoHousehold,
  nickname: string,
): Promise<DemoHousehold> {
  const childId = createUuid();
  const response = await page.request.post(`/api/v1/households/${household.householdId}/children`, {
    headers: { Authorization: `Bearer ${household.parentToken}` },
    data: { id: childId, nickname, age: 4, timeZone: "Europe/London" },
  });
  await expect(response).toBeOK();
  return { ...household, childId };
}
