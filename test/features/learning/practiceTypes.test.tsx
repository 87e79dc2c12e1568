import { fireEvent, screen } from "@testing-library/react-native";

import {
  fitIllustration,
  getBoardPadding,
  getCenter,
} from "../../../src/features/learning/logic/geometry";
import { getJigsawLayout } from "../../../src/features/learning/logic/jigsawLayout";
import { getWordSearchLayout } from "../../../src/features/learning/logic/wordSearchLayout";
import type { LessonContent } from "../../../src/models/lesson";
import { findWordRange } from "../../support/wordSearchSolver";
import {
  completeCheckQuestion,
  completeQuiz,
  dragThrough,
  openPractice,
  PLAY_AREA,
  pressButton,
} from "./activityHelpers";

const BOARD_PADDING = getBoardPadding(PLAY_AREA);

function listButtonLabels(name: RegExp): string[] {
  return screen
    .getAllByRole("button", { name })
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

async function continueToWrapUp(lesson: LessonContent): Promise<void> {
  await pressButton("Next");
  await completeCheckQuestion(lesson);
}

describe("jigsaw", () => {
  function listTrayPositions(): string[] {
    return listButtonLabels(/^Piece for/).map((label) => label.match(/row \d, column \d/)![0]);
  }

  test("is played to the wrap-up by tapping", async () => {
    const { lesson } = await openPractice({ practiceType: "jigsaw", age: 3 });

    for (let placedCount = 0; placedCount < 4; placedCount += 1) {
      const position = listTrayPositions().at(-1);
      await pressButton(new RegExp(`^Piece for ${position}`));
      await pressButton(`Space in ${position}`);
    }
    await continueToWrapUp(lesson);

    expect(screen.getByText(lesson.wrapUp)).toBeOnTheScreen();
  });

  test("a piece dragged from the tray to its slot is placed", async () => {
    await openPractice({ practiceType: "jigsaw", age: 3 });
    const { board, traySlots } = getJigsawLayout(PLAY_AREA, BOARD_PADDING);
    // The selected piece starts in the first tray slot.
    const [row, column] = listButtonLabels(/selected$/)[0]!
      .match(/\d/g)!
      .map((digit) => Number(digit) - 1) as [number, number];
    const slotCenter = {
      x: board.x + (board.width * (column + 0.5)) / 2,
      y: board.y + (board.height * (row + 0.5)) / 2,
    };

    await dragThrough(`jigsaw-piece-${row * 2 + column}`, [getCenter(traySlots[0]!), slotCenter]);

    expect(screen.getByText("It fits! 3 more pieces.")).toBeOnTheScreen();
  });

  test("asking for help shows a hint", async () => {
    await openPractice({ practiceType: "jigsaw", age: 3 });

    await pressButton("Help me");

    expect(screen.getByText("Try the space with the dashed line.")).toBeOnTheScreen();
  });

  test("asking for help twice places the piece", async () => {
    await openPractice({ practiceType: "jigsaw", age: 3 });

    await pressButton("Help me");
    await pressButton("Help me");

    expect(listButtonLabels(/^Space in/)).toHaveLength(3);
  });
});

describe("connect-the-dots", () => {
  test("is played to the wrap-up by tapping", async () => {
    const { lesson } = await openPractice({ practiceType: "dots", age: 3 });

    for (const index of [...lesson.practiceData.points.keys(), 0]) {
      await pressButton(`Dot ${index + 1}`);
    }
    await continueToWrapUp(lesson);

    expect(screen.getByText(lesson.wrapUp)).toBeOnTheScreen();
  });

  test("one stroke around the outline completes the picture", async () => {
    const { lesson } = await openPractice({ practiceType: "dots" });
    const scale = fitIllustration(PLAY_AREA, BOARD_PADDING).width / 400;
    const [start, ...points] = lesson.practiceData.points.map(({ x, y }) => ({
      x: BOARD_PADDING + x * scale,
      y: BOARD_PADDING + y * scale,
    }));

    await dragThrough("dots-board", [start!, ...points, start!]);

    expect(screen.getByText(/You joined all the dots/)).toBeOnTheScreen();
  });

  test("a stray tap and a stray stroke lead to a hint", async () => {
    await openPractice({ practiceType: "dots" });

    await fireEvent.press(screen.getByTestId("dots-background", { includeHiddenElements: true }));
    await dragThrough("dots-board", [
      { x: -100, y: 0 },
      { x: -100, y: 50 },
    ]);

    expect(screen.getByText("Number 1 is in the yellow circle.")).toBeOnTheScreen();
  });

  test("asking for help twice joins the next dot", async () => {
    await openPractice({ practiceType: "dots" });

    await pressButton("Help me");
    await pressButton("Help me");

    expect(screen.getByRole("button", { name: "Dot 2" })).toBeOnTheScreen();
  });
});

describe("word search", () => {
  function locateHiddenWord() {
    const word: string = screen
      .getAllByLabelText(/not found yet$/)[0]!
      .props["aria-label"].split(",")[0];
    const cellLabels = listButtonLabels(/^[A-Z], row/);
    const letters = cellLabels.map((label) => label.charAt(0));
    return { word, cellLabels, ...findWordRange(letters, word.toUpperCase()) };
  }

  test("is played to the wrap-up by tapping", async () => {
    const { lesson } = await openPractice({ practiceType: "wordsearch" });

    for (let foundCount = 0; foundCount < 3; foundCount += 1) {
      const { cellLabels, startIndex, endIndex } = locateHiddenWord();
      await pressButton(cellLabels[startIndex]!);
      await pressButton(cellLabels[endIndex]!);
    }
    await continueToWrapUp(lesson);

    expect(screen.getByText(lesson.wrapUp)).toBeOnTheScreen();
  });

  test("dragging along a word finds it", async () => {
    await openPractice({ practiceType: "wordsearch" });
    const { word, startIndex, endIndex } = locateHiddenWord();
    const cellSize = (getWordSearchLayout(PLAY_AREA, "beside", 34).card.width - BOARD_PADDING) / 6;
    const getCellCenter = (index: number) => ({
      x: ((index % 6) + 0.5) * cellSize,
      y: (Math.floor(index / 6) + 0.5) * cellSize,
    });

    await dragThrough("word-search-grid", [getCellCenter(startIndex), getCellCenter(endIndex)]);

    expect(screen.getByLabelText(`${word}, found`)).toBeOnTheScreen();
  });

  test("the hint says where a word starts, and further help reveals the word", async () => {
    await openPractice({ practiceType: "wordsearch" });
    const { word } = locateHiddenWord();

    await pressButton("Help me");
    expect(
      screen.getByText(new RegExp(`^Find “${word}” from row \\d, column \\d`)),
    ).toBeOnTheScreen();
    await pressButton("Help me");

    expect(screen.getByLabelText(`${word}, found`)).toBeOnTheScreen();
  });
});

describe("quiz", () => {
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
});
