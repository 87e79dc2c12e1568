import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import type { AllowedApps } from "../../../core/platform/screenTime";

const ALLOWED_APPS_QUERY_KEY = ["device", "allowedApps"];
const NO_ALLOWED_APPS: AllowedApps = { count: 0, apps: [] };

export function useAllowedAppsQuery(): AllowedApps {
  const { screenTime } = useServices().dependencies;
  const { data } = useQuery({
    queryKey: ALLOWED_APPS_QUERY_KEY,
    queryFn: () => screenTime.getAllowedApps(),
  });
  return data ?? NO_ALLOWED_APPS;
}

export function useAllowedAppsPicker(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation(["protection", "common"]);
  const { dependencies, parentGate } = useServices();
  const queryClient = useQueryClient();
  const labels = {
    title: t("apps.title"),
    confirmLabel: t("common:actions.done"),
    cancelLabel: t("common:actions.cancel"),
  };
  return useMutation({
    mutationFn: () =>
      parentGate.runSystemPrompt(() => dependencies.screenTime.chooseAllowedApps(labels)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALLOWED_APPS_QUERY_KEY }),
  });
}
