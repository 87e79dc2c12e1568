import { useIsFocused } from "@react-navigation/native";

import { useRobotSpeech } from "../../../atoms/useRobotSpeech";
import { SpeechBubble } from "../../../components/child/SpeechBubble";
import type { ToneName } from "../../../components/toneTypes";

type Props = { text: string; tone: ToneName; isSilent?: boolean };

/** Shows `text` and speaks it, unless another screen covers this one. */
export function RobotMessage({ text, tone, isSilent = false }: Props) {
  const isFocused = useIsFocused();
  const { isVoiceOn, replay } = useRobotSpeech(isFocused && !isSilent ? text : null);

  return (
    <SpeechBubble text={text} tone={tone} onReplay={isVoiceOn && !isSilent ? replay : undefined} />
  );
}
