import { FakeScreenReader } from "../../../dev/fakes/systemFakes";
import { RobotVoice } from "../../../src/core/voice/RobotVoice";
import { FakeSpeech } from "../../fakes/FakeSpeech";
import { flushAsyncWork } from "../../support/TestDevice";

const GREETING = { text: "Hello", rate: 1, isWarning: false };
const WARNING = { text: "Break in 1 minute", rate: 1, isWarning: true };

function buildVoice() {
  const speech = new FakeSpeech();
  const screenReader = new FakeScreenReader();
  return { speech, screenReader, voice: new RobotVoice({ speech, screenReader }) };
}

async function speakGreetingDuringWarning() {
  const { voice, speech } = buildVoice();
  speech.isFinishedManually = true;
  voice.speak(WARNING);
  voice.speak(GREETING);
  await flushAsyncWork();
  return { voice, speech };
}

describe("RobotVoice", () => {
  it("is silent when the voice is off", async () => {
    const { voice, speech } = buildVoice();

    await voice.speak({ ...GREETING, rate: null });

    expect(speech.listTexts()).toEqual([]);
  });

  it("leaves the words to a screen reader", async () => {
    const { voice, speech, screenReader } = buildVoice();
    screenReader.isOn = true;

    await voice.speak(WARNING);

    expect([speech.listTexts(), screenReader.announcements]).toEqual([[], [WARNING.text]]);
  });

  it("does not interrupt a warning", async () => {
    const { speech } = await speakGreetingDuringWarning();

    expect(speech.listTexts()).toEqual([WARNING.text]);
  });

  it("continues after a warning", async () => {
    const { speech } = await speakGreetingDuringWarning();

    speech.finishUtterance();
    await flushAsyncWork();

    expect(speech.listTexts()).toEqual([WARNING.text, GREETING.text]);
  });

  it("drops waiting words that were cancelled", async () => {
    const { voice, speech } = await speakGreetingDuringWarning();

    voice.cancel(GREETING);
    speech.finishUtterance();
    await flushAsyncWork();

    expect(speech.listTexts()).toEqual([WARNING.text]);
  });

  it("stops words that are cancelled while playing", async () => {
    const { voice, speech } = buildVoice();
    await voice.speak(GREETING);

    voice.cancel(GREETING);

    expect(speech.stopCount).toBe(1);
  });
});
