import { atom, useAtomValue } from "jotai";
import { useCallback, useEffect, useMemo } from "react";

import { logError } from "../core/async/logError";
import { tabletSettingsAtom } from "../core/tablet/SettingsStore";
import { getSpeechRate } from "../core/voice/speechRate";
import { useServices } from "./serviceAtoms";

const speechRateAtom = atom((get) => {
  const settings = get(tabletSettingsAtom);
  return settings && getSpeechRate(settings.schedule);
});

type Options = {
  isWarning?: boolean;
  /** When false, `text` is spoken only by `replay`. */
  isAutomatic?: boolean;
};

type RobotSpeech = { isVoiceOn: boolean; replay: () => void };

/** Speaks `text` once each time it changes, or announces it when a screen reader is on. */
export function useRobotSpeech(
  text: string | null,
  { isWarning = false, isAutomatic = true }: Options = {},
): RobotSpeech {
  const { voice, dependencies } = useServices();
  const rate = useAtomValue(speechRateAtom);
  const utterance = useMemo(
    () => (text === null ? null : { text, rate, isWarning }),
    [text, rate, isWarning],
  );

  const replay = useCallback(() => {
    // On Android the screens stay mounted behind another app, which the robot must not talk over.
    if (utterance && dependencies.lifecycle.isInForeground()) {
      voice.speak(utterance).catch(logError);
    }
  }, [utterance, voice, dependencies]);

  useEffect(() => {
    if (!utterance) {
      return;
    }
    let isPending = isAutomatic;
    const handleLifecycleChange = (isInForeground: boolean) => {
      if (!isInForeground) {
        voice.cancel(utterance);
      } else if (isPending) {
        isPending = false;
        replay();
      }
    };
    handleLifecycleChange(dependencies.lifecycle.isInForeground());
    const unsubscribe = dependencies.lifecycle.onChange(handleLifecycleChange);
    return () => {
      unsubscribe();
      voice.cancel(utterance);
    };
  }, [utterance, isAutomatic, replay, voice, dependencies]);

  return { isVoiceOn: rate !== null, replay };
}
