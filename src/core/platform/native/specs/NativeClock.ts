import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including sleep. */
  getMonotonicMs(): number;
  /** Identifies the current boot. */
  getBootId(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>("Clock");
