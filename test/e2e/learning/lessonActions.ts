import { expect, type Locator, type Page } from "@playwright/test";

import { listLessons } from "../../../src/core/lessons";
import type { Point } from "../../../src/models/illustration";
import type { LessonContent, QuizQuestion } from "../../../src/models/lesson";
import { findWordRange } from "../../support/wordSearchSolver";

export type InputMethod = "dragging" | "tapping";

const DRAG_STEP_COUNT = 6;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** `hover` waits until the element has stopped moving. */
async function getCenter(locator: Locator): Promise<Point> {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

async function connectElements(from: Locator, to: Locator, method: InputMethod): Promise<void> {
  if (method === "tapping") {
    await from.click();
    await to.click();
    return;
  }
  await dragPointer(from.page(), await getCenter(from), await getCenter(to));
}

/** Identifies the randomly selected lesson by the title of its tip. */
export async function readLesson(page: Page): Promise<LessonContent> {
  await expect(page.getByRole("img", { name: "Step 1 of 4: Tip" })).toBeVisible();
  const headings = await page.getByRole("heading").allTextContents();
  const lesson = listLessons().find(({ topic }) => headings.includes(topic));
  if (!lesson) throw new Error(`No lesson topic among headings [${headings.join(", ")}]`);
  return lesson;
}

export async function placeJigsawPiece(page: Page, method: InputMethod): Promise<void> {
  const label = await getButton(page, /^Piece for /)
    .last()
    .getAttribute("aria-label");
  const position = label?.match(/row \d, column \d/)?.[0];
  const slot = getButton(page, `Space in ${position}`);
  await connectElements(getButton(page, new RegExp(`^Piece for ${position}`)), slot, method);
  await expect(slot).toBeHidden();
}

async function solveJigsaw(page: Page, method: InputMethod): Promise<void> {
  const slots = getButton(page, /^Space in /);
  await expect(slots.first()).toBeVisible();
  for (let slotCount = await slots.count(); slotCount > 0; slotCount -= 1) {
    await placeJigsawPiece(page, method);
  }
}

async function solveDots(page: Page, dotCount: number, method: InputMethod): Promise<void> {
  for (let visitIndex = 0; visitIndex <= dotCount; visitIndex += 1) {
    const dot = getButton(page, `Dot ${(visitIndex % dotCount) + 1}`);
    await (method === "tapping" ? dot.click() : dot.hover());
    // One stroke joins every dot. The first dot is visited when the pointer starts to move.
    if (method === "dragging" && visitIndex === 0) {
      const { x, y } = await getCenter(dot);
      await page.mouse.down();
      await page.mouse.move(x + 18, y, { steps: DRAG_STEP_COUNT });
    }
  }
  if (method === "dragging") await page.mouse.up();
}

export async function findHiddenWord(page: Page, method: InputMethod): Promise<void> {
  const label = await page
    .getByLabel(/not found yet$/)
    .first()
    .getAttribute("aria-label");
  const word = label?.split(",")[0] ?? "";
  const cells = getButton(page, /^[A-Z], row /);
  const { startIndex, endIndex } = findWordRange(await cells.allTextContents(), word.toUpperCase());
  await connectElements(cells.nth(startIndex), cells.nth(endIndex), method);
  await expect(page.getByLabel(`${word}, found`, { exact: true })).toBeVisible();
}

async function solveWordSearch(page: Page, method: InputMethod): Promise<void> {
  const hiddenWords = page.getByLabel(/not found yet$/);
  await expect(hiddenWords.first()).toBeVisible();
  for (let wordCount = await hiddenWords.count(); wordCount > 0; wordCount -= 1) {
    await findHiddenWord(page, method);
  }
}

async function solveQuiz(
  page: Page,
  questions: QuizQuestion[],
  method: InputMethod,
): Promise<void> {
  for (const [index, { question, choices, correctIndex, explanation }] of questions.entries()) {
    if (index > 0) await getButton(page, "Next").click();
    const label = choices[correctIndex]?.label ?? "";
    const choice = getButton(page, label).or(getButton(page, `${label}, has the dashed line`));
    const heading = page.getByRole("heading", { name: question });
    await (method === "tapping" ? choice.click() : connectElements(choice, heading, method));
    await expect(page.getByText(explanation)).toBeVisible();
  }
}

export function solvePractice(
  page: Page,
  lesson: LessonContent,
  method: InputMethod,
): Promise<void> {
  switch (lesson.practiceType) {
    case "jigsaw":
      return solveJigsaw(page, method);
    case "dots":
      return solveDots(page, lesson.practiceData.points.length, method);
    case "wordsearch":
      return solveWordSearch(page, method);
    case "quiz":
      return solveQuiz(page, lesson.practiceData.questions, method);
  }
}

export async function answerCheckQuestion(page: Page, lesson: LessonContent): Promise<void> {
  await getButton(page, lesson.choices[lesson.correctIndex] ?? "").click();
  await expect(page.getByText(lesson.explanation)).toBeVisible();
}

/** Plays from the tip to the wrap-up, and returns the lesson that was played. */
export async function playLesson(page: Page, method: InputMethod): Promise<LessonContent> {
  const lesson = await readLesson(page);
  await getButton(page, "Next").click();
  await solvePractice(page, lesson, method);
  await getButton(page, "Next").click();
  await answerCheckQuestion(page, lesson);
  await getButton(page, "Next").click();
  return lesson;
}
