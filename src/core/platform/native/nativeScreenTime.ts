import type { ScreenTime } from "../screenTime";
import type { Spec } from "./specs/NativeScreenTime";

export function createNativeScreenTime(module: Spec): ScreenTime {
  return {
    applyTransitionPlan: (plan) => module.applyTransitionPlan(JSON.stringify(plan)),
    clearTransitionPlan: () => module.clearTransitionPlan(),
    getStatus: async () => JSON.parse(await module.getStatus()),
    requestPermission: (permission) => module.requestPermission(permission),
    readEvents: async (afterSequence) => JSON.parse(await module.readEvents(afterSequence)),
    returnToPreviousApp: () => module.returnToPreviousApp(),
    chooseAllowedApps: ({ title, confirmLabel, cancelLabel }) =>
      module.chooseAllowedApps(title, confirmLabel, cancelLabel),
    getAllowedApps: async () => JSON.parse(await module.getAllowedApps()),
    openAllowedApp: (appId) => module.openAllowedApp(appId),
    setKeepAwake: (isEnabled) => module.setKeepAwake(isEnabled),
    onStatusChange: (listener) => {
      const subscription = module.onStatusChange(listener);
      return () => subscription.remove();
    },
  };
}
