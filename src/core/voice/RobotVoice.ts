import type { AppDependencies } from "../services/types";

export type Utterance = {
  text: string;
  /** Null when the voice is off. */
  rate: number | null;
  /** A warning is never interrupted by other speech. */
  isWarning: boolean;
};

/** Gives the robot one voice, which yields to a screen reader. */
export class RobotVoice {
  private latestUtterance: Utterance | null = null;
  private playingUtterance: Utterance | null = null;
  private warningPlayback: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: Pick<AppDependencies, "speech" | "screenReader">) {}

  async speak(utterance: Utterance): Promise<void> {
    if (utterance.isWarning) {
      const playback = this.play(utterance, () => true);
      this.warningPlayback = playback.catch(() => undefined);
      return playback;
    }
    this.latestUtterance = utterance;
    await this.warningPlayback;
    return this.play(utterance, () => this.latestUtterance === utterance);
  }

  /** Silences `utterance` if it is playing or waiting. A warning always finishes. */
  cancel(utterance: Utterance): void {
    if (this.latestUtterance === utterance) {
      this.latestUtterance = null;
    }
    if (this.playingUtterance === utterance && !utterance.isWarning) {
      this.dependencies.speech.stop();
    }
  }

  private async play(utterance: Utterance, isCurrent: () => boolean): Promise<void> {
    const { screenReader, speech } = this.dependencies;
    const isScreenReaderEnabled = await screenReader.isEnabled();
    if (!isCurrent()) {
      return;
    }
    if (isScreenReaderEnabled) {
      screenReader.announce(utterance.text);
    } else if (utterance.rate !== null) {
      this.playingUtterance = utterance;
      await speech.speak(utterance.text, utterance.rate);
    }
  }
}
