import { screen } from "@testing-library/react-native";

import { getCenter } from "../../../src/features/learning/logic/geometry";
import { getJigsawLayout } from "../../../src/features/learning/logic/jigsawLayout";
import {
  BOARD_PADDING,
  continueToWrapUp,
  dragThrough,
  listButtonLabels,
  openPractice,
  PLAY_AREA,
  pressButton,
} from "./activityHelpers";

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
