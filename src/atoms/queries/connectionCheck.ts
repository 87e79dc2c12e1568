import { useQueryClient } from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";
import { v4 as createUuid } from "uuid";

import { CONNECTION_TIMEOUT_MS, selectLatestCheck } from "../../core/overview/connectionCheck";
import type { ChildOverview, ConnectionCheck } from "../../core/overview/types";
import type { Unsubscribe } from "../../core/platform/types";
import { isServerReachableAtom } from "../../core/sync/TabletSync";
import { tabletSettingsAtom } from "../../core/tablet/SettingsStore";
import { useServices } from "../serviceAtoms";
import { createRemoteCommand } from "./commands";
import { type FetchedDashboard, getDashboardQueryKey } from "./dashboard";

type CheckResult = ConnectionCheck["result"];

const checksByChildIdAtom = atom<Record<string, ConnectionCheck>>({});

/** A phone pings the tablet; the tablet itself checks its connection to the server. */
export function useConnectionCheck({ child, lastConnectionCheck }: ChildOverview): {
  check: ConnectionCheck | null;
  /** True while a check that this device started has no result. */
  isRunning: boolean;
  startCheck: () => void;
} {
  const services = useServices();
  const queryClient = useQueryClient();
  const { store, clock, tablet } = services;
  const ownCheck = useAtomValue(checksByChildIdAtom)[child.id];

  function saveCheck(check: ConnectionCheck): void {
    store.set(checksByChildIdAtom, (checks) => ({ ...checks, [child.id]: check }));
  }

  async function checkServer(): Promise<CheckResult> {
    await tablet.synchronise();
    return store.get(isServerReachableAtom) ? "connected" : "serverNotReachable";
  }

  function isDelivered(pingId: string): boolean {
    const dashboard = queryClient.getQueryData<FetchedDashboard>(getDashboardQueryKey(child.id));
    return dashboard?.commands.some(({ id, deliveredAt }) => id === pingId && deliveredAt) ?? false;
  }

  async function runCheck(): Promise<void> {
    const check = { id: createUuid(), startedAtMs: clock.getNowMs() };
    const subscriptions: Unsubscribe[] = [];
    saveCheck({ ...check, result: "pending" });
    // The first result settles the promise, so a late reply changes nothing.
    const result = await new Promise<CheckResult>((resolve) => {
      const handleError = (): void => resolve("serverNotReachable");
      subscriptions.push(
        clock.scheduleTimeout(() => resolve("notReachable"), CONNECTION_TIMEOUT_MS),
      );
      if (store.get(tabletSettingsAtom)) {
        checkServer().then(resolve, handleError);
        return;
      }
      subscriptions.push(
        queryClient.getQueryCache().subscribe(() => isDelivered(check.id) && resolve("connected")),
      );
      const ping = { id: check.id, type: "ping", payload: {} } as const;
      createRemoteCommand(services, queryClient, child.id, ping).catch(handleError);
    });
    subscriptions.forEach((unsubscribe) => unsubscribe());
    saveCheck({ ...check, result });
  }

  return {
    check: selectLatestCheck(ownCheck, lastConnectionCheck),
    isRunning: ownCheck?.result === "pending",
    startCheck: runCheck,
  };
}
