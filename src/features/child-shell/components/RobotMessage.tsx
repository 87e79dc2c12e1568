import { useIsFocused } from "@react-navigation/native";

import { useRobotSpeech } from "../../../atoms/useRobotSpeech";
import { SpeechBubble } from "../../../components/child/SpeechBubble";
import type { ToneName } from "../../../components/toneTypes";

type Props = {
  text: string;
  tone: ToneName;
  /** Spoken after `text` and not shown. */
  spokenHint?: string;
  /** Speaks only when the replay button is pressed. */
  isSilent?: boolean;
};

/** Shows `text` and speaks it, unless another screen covers this one. */
export function RobotMessage({ text, tone, spokenHint, isSilent = false }: Props) {
  const spokenText = spokenHint ? `${text} ${spokenHint}` : text;
  const { isVoiceOn, replay } = useRobotSpeech(useIsFocused() ? spokenText : null, {
    isAutomatic: !isSilent,
  });

  return <SpeechBubble text={text} tone={tone} onReplay={isVoiceOn ? replay : undefined} />;
}
