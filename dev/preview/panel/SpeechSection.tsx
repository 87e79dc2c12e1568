import { findDevice } from "./previewActions";
import { usePolledValue } from "./usePolledValue";

const VISIBLE_TEXT_COUNT = 4;

function listRecentTexts(): string[] {
  const texts = findDevice("tablet")?.dependencies.speech.listTexts() ?? [];
  return texts.slice(-VISIBLE_TEXT_COUNT).reverse();
}

export function SpeechSection() {
  const texts = usePolledValue("speech", listRecentTexts) ?? [];
  return (
    <section>
      <h2>The robot said</h2>
      {texts.length === 0 && <p className="hint">Nothing yet.</p>}
      {texts.map((text, index) => (
        <p key={index} className="utterance">
          {text}
        </p>
      ))}
    </section>
  );
}
