import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { render, screen } from "@testing-library/react-native";

import { AnswerPicture } from "../../../src/components/illustration";

const DUCK_GLYPH = String.fromCodePoint(glyphMap.duck);
const HIDDEN = { includeHiddenElements: true };
const color = "#D99A00";

it("draws an icon in its colour", async () => {
  await render(<AnswerPicture picture={{ kind: "icon", icon: "duck", color }} size={90} />);

  expect(screen.getByText(DUCK_GLYPH, HIDDEN)).toHaveStyle({ color, fontSize: 90 });
});

it("repeats an icon for a count", async () => {
  await render(
    <AnswerPicture picture={{ kind: "count", icon: "duck", color, count: 5 }} size={90} />,
  );

  expect(screen.getAllByText(DUCK_GLYPH, HIDDEN)).toHaveLength(5);
});

it("draws a count of one no larger than a count of four", async () => {
  await render(
    <AnswerPicture picture={{ kind: "count", icon: "duck", color, count: 1 }} size={90} />,
  );

  expect(screen.getByText(DUCK_GLYPH, HIDDEN)).toHaveStyle({ fontSize: 40 });
});

it("fills a swatch with its colour", async () => {
  await render(<AnswerPicture picture={{ kind: "swatch", color }} size={90} />);

  expect(screen.getByTestId("swatch", HIDDEN)).toHaveStyle({ backgroundColor: color });
});

it("shows a numeral", async () => {
  await render(<AnswerPicture picture={{ kind: "numeral", value: 20 }} size={90} />);

  expect(screen.getByText("20", HIDDEN)).toBeOnTheScreen();
});

it("is hidden from screen readers", async () => {
  await render(<AnswerPicture picture={{ kind: "numeral", value: 20 }} size={90} />);

  expect(screen.queryByText("20")).toBeNull();
});
