import { screen } from "@testing-library/react-native";

import {
  completeCheckQuestion,
  completeQuiz,
  dragThrough,
  openPractice,
  pressButton,
} from "./activityHelpers";

async function openFirstQuestion() {
  const { lesson, device } = await openPractice({ practiceType: "quiz" });
  const question = lesson.practiceData.questions[0]!;
  const labels = question.choices.map(({ label }) => label);
  return { device, question, labels, correctLabel: labels[question.correctIndex]! };
}

test("is played to the wrap-up by tapping", async () => {
  const { lesson } = await openPractice({ practiceType: "quiz" });

  await completeQuiz(lesson);
  await completeCheckQuestion(lesson);

  expect(screen.getByText(lesson.wrapUp)).toBeOnTheScreen();
});

test("dragging an answer up to the question chooses it", async () => {
  const { question, correctLabel } = await openFirstQuestion();

  await dragThrough(`choice-${correctLabel}`, [
    { x: 0, y: 0 },
    { x: 0, y: -200 },
  ]);

  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
});

test("dragging an answer away from the question chooses nothing", async () => {
  const { question, correctLabel } = await openFirstQuestion();

  await dragThrough(`choice-${correctLabel}`, [
    { x: 0, y: 0 },
    { x: 0, y: 200 },
  ]);

  expect(screen.queryByText(question.explanation)).toBeNull();
});

test("two misses mark the right answer", async () => {
  const { labels, correctLabel } = await openFirstQuestion();

  for (const label of labels.filter((choiceLabel) => choiceLabel !== correctLabel)) {
    await pressButton(label);
  }

  expect(
    screen.getByRole("button", { name: `${correctLabel}, has the dashed line` }),
  ).toBeEnabled();
});

test("asking for help twice shows the answer", async () => {
  const { question } = await openFirstQuestion();

  await pressButton("Help me");
  await pressButton("Help me");

  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
});

test("the question and its choices are read aloud", async () => {
  const { device, question, labels } = await openFirstQuestion();

  expect(device.dependencies.speech.listTexts().at(-1)).toContain(
    `${question.question} ${labels.join(". ")}.`,
  );
});
