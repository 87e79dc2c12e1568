import Joi from "joi";
import { useAtom, useAtomValue } from "jotai";

import type { ApiSchemas, Membership } from "../core/api/types";
import { logError } from "../core/async/logError";
import { tabletSettingsAtom } from "../core/tablet/SettingsStore";
import { useAccountQuery } from "./queries/account";
import { createRecordAtom } from "./recordAtom";

/** The id of a child, or of a household, which stands for its first child. */
const selectedIdAtom = createRecordAtom<string | null>(
  { key: "selectedChildId", version: 1, schema: Joi.string() },
  null,
);

export type SelectedChild = {
  /** Null until the account has loaded, and when the parent belongs to no household. */
  household: { id: string; membership: Membership } | null;
  /** Null also when that household has no child. */
  child: ApiSchemas["ChildProfile"] | null;
  /** True on the child's own tablet, where the selection is fixed and works offline. */
  isLocal: boolean;
  /** Null without a parent's account, as on a paired tablet. */
  role: ApiSchemas["Role"] | null;
  selectChild: (childId: string) => void;
  selectHousehold: (householdId: string) => void;
};

/** The child whom the parent screens show. An unknown stored id selects the first child. */
export function useSelectedChild(): SelectedChild {
  const settings = useAtomValue(tabletSettingsAtom);
  const [selectedId, saveSelectedId] = useAtom(selectedIdAtom);
  const households = useAccountQuery().data?.households ?? [];

  function selectId(id: string): void {
    saveSelectedId(id).catch(logError);
  }

  const actions = { selectChild: selectId, selectHousehold: selectId };
  if (settings) {
    const { householdId, membership, child } = settings;
    const role = households.find(({ id }) => id === householdId)?.role ?? null;
    return { household: { id: householdId, membership }, child, isLocal: true, role, ...actions };
  }
  if (selectedId === undefined) {
    return { household: null, child: null, isLocal: false, role: null, ...actions };
  }
  const selectedHousehold = households.find(({ id }) => id === selectedId);
  const children =
    selectedHousehold?.children ?? households.flatMap((household) => household.children);
  const child = children.find(({ id }) => id === selectedId) ?? children[0] ?? null;
  const household =
    selectedHousehold ??
    households.find(({ id }) => id === child?.householdId) ??
    households[0] ??
    null;
  return { household, child, isLocal: false, role: household?.role ?? null, ...actions };
}
