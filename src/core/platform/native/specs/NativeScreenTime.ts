import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

/** The JSON strings hold the types of the same name in `../../screenTime.ts`. */
export interface Spec extends TurboModule {
  applyTransitionPlan(transitionPlanJson: string): Promise<void>;
  clearTransitionPlan(): Promise<void>;
  /** Resolves with a `ScreenTimeStatus` as JSON. */
  getStatus(): Promise<string>;
  requestPermission(permission: string): Promise<void>;
  /** Resolves with a `ScreenTimeEvent` array as JSON. */
  readEvents(afterSequence: number): Promise<string>;
  returnToPreviousApp(): Promise<boolean>;
  chooseAllowedApps(title: string, confirmLabel: string, cancelLabel: string): Promise<void>;
  /** Resolves with an `AllowedApps` as JSON. */
  getAllowedApps(): Promise<string>;
  openAllowedApp(appId: string): Promise<boolean>;
  setKeepAwake(isEnabled: boolean): void;
  readonly onStatusChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("ScreenTime");
