import Joi from "joi";
import { useAtom, useAtomValue } from "jotai";

import type { ApiSchemas, Membership } from "../core/api/types";
import { logError } from "../core/async/logError";
import { tabletSettingsAtom } from "../core/tablet/SettingsStore";
import { useAccountQuery } from "./queries/account";
import { createRecordAtom } from "./recordAtom";

const selectedChildIdAtom = createRecordAtom<string | null>(
  { key: "selectedChildId", version: 1, schema: Joi.string() },
  null,
);

export type SelectedChild = {
  /** Null until the account has loaded, and when the parent belongs to no household. */
  household: { id: string; membership: Membership } | null;
  /** Null also when no household has a child. */
  child: ApiSchemas["ChildProfile"] | null;
  /** True on the child's own tablet, where the selection is fixed and works offline. */
  isLocal: boolean;
  /** Null without a parent's account, as on a paired tablet. */
  role: ApiSchemas["Role"] | null;
  selectChild: (childId: string) => void;
};

/** The child whom the parent screens show. An unknown stored id selects the first child. */
export function useSelectedChild(): SelectedChild {
  const settings = useAtomValue(tabletSettingsAtom);
  const [selectedChildId, saveSelectedChildId] = useAtom(selectedChildIdAtom);
  const households = useAccountQuery().data?.households ?? [];

  function selectChild(childId: string): void {
    saveSelectedChildId(childId).catch(logError);
  }

  if (settings) {
    const { householdId, membership, child } = settings;
    const role = households.find(({ id }) => id === householdId)?.role ?? null;
    return { household: { id: householdId, membership }, child, isLocal: true, role, selectChild };
  }
  if (selectedChildId === undefined) {
    return { household: null, child: null, isLocal: false, role: null, selectChild };
  }
  const children = households.flatMap((household) => household.children);
  const child = children.find(({ id }) => id === selectedChildId) ?? children[0] ?? null;
  const household = households.find(({ id }) => id === child?.householdId) ?? households[0] ?? null;
  return { household, child, isLocal: false, role: household?.role ?? null, selectChild };
}
