import { Emitter } from "../../src/core/async/Emitter";
import type { Speech } from "../../src/core/platform/types";

export class FakeSpeech implements Speech {
  readonly utterances: { text: string; rate: number }[] = [];
  readonly spokenTexts = new Emitter<string>();
  stopCount = 0;
  /** When true, an utterance lasts until `finishUtterance`, `stop` or the next utterance. */
  isFinishedManually = false;
  private resolveUtterance: (() => void) | null = null;

  speak(text: string, rate: number): Promise<void> {
    this.finishUtterance();
    this.utterances.push({ text, rate });
    this.spokenTexts.emit(text);
    if (!this.isFinishedManually) {
      return Promise.resolve();
    }
    return new Promise((resolve) => {
      this.resolveUtterance = resolve;
    });
  }

  stop(): void {
    this.stopCount += 1;
    this.finishUtterance();
  }

  finishUtterance(): void {
    this.resolveUtterance?.();
    this.resolveUtterance = null;
  }

  listTexts(): string[] {
    return this.utterances.map(({ text }) => text);
  }
}
