import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /**
   * Replaces the current utterance. `rate` is relative to the platform's normal rate of 1.
   * Resolves when the utterance ends, is replaced, or is suppressed by silent mode.
   */
  speak(text: string, rate: number): Promise<void>;
  stop(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("Speech");
