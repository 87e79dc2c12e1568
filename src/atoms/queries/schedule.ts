import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { hasErrorCode } from "../../core/api/ApiError";
import { getResponseData } from "../../core/api/client";
import type { ChildSchedule } from "../../core/api/types";
import { tabletSettingsAtom } from "../../core/tablet/SettingsStore";
import { useServices } from "../serviceAtoms";

const SCHEDULE_PATH = "/api/v1/children/{childId}/schedule";

type ScheduleSource = {
  /** Undefined until the first response. */
  schedule: ChildSchedule | undefined;
  /** Disabled on the child's own tablet. */
  query: UseQueryResult<ChildSchedule>;
};

function getScheduleKey(childId: string): string[] {
  return ["child", childId, "schedule"];
}

/** Undefined unless this device is the tablet of `childId`. */
function useLocalSchedule(childId: string): ChildSchedule | undefined {
  const settings = useAtomValue(tabletSettingsAtom);
  return settings?.child.id === childId ? settings.schedule : undefined;
}

/** The schedule in force on the child's own tablet, and the server's on any other device. */
export function useSchedule(childId: string): ScheduleSource {
  const { account } = useServices();
  const localSchedule = useLocalSchedule(childId);
  const query = useQuery({
    queryKey: getScheduleKey(childId),
    queryFn: () =>
      getResponseData(account.api.GET(SCHEDULE_PATH, { params: { path: { childId } } })),
    enabled: localSchedule === undefined,
  });
  return { schedule: localSchedule ?? query.data, query };
}

/**
 * On the child's own tablet the schedule applies at once and is uploaded later. On any other
 * device a stale `revision` rejects with `revisionConflict`, after the newer schedule is fetched.
 */
export function useSaveSchedule(childId: string): UseMutationResult<void, Error, ChildSchedule> {
  const { account, tablet } = useServices();
  const queryClient = useQueryClient();
  const isLocal = useLocalSchedule(childId) !== undefined;

  async function uploadSchedule(schedule: ChildSchedule): Promise<void> {
    const savedSchedule = await getResponseData(
      account.api.PUT(SCHEDULE_PATH, { params: { path: { childId } }, body: schedule }),
    );
    queryClient.setQueryData(getScheduleKey(childId), savedSchedule);
    queryClient.invalidateQueries({ queryKey: ["child", childId] });
  }

  return useMutation({
    mutationFn: (schedule) => (isLocal ? tablet.saveSchedule(schedule) : uploadSchedule(schedule)),
    onError: async (error) => {
      if (hasErrorCode(error, "revisionConflict")) {
        await queryClient.invalidateQueries({ queryKey: ["child", childId] });
      }
    },
  });
}
