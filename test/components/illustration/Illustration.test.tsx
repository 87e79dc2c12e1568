import { render, screen } from "@testing-library/react-native";
import Svg from "react-native-svg";

import { Illustration, IllustrationShapes } from "../../../src/components/illustration";
import { getIllustration } from "../../../src/core/lessons";

const illustration = getIllustration("fire-engine");

function listNativeViews(typePattern: RegExp) {
  return screen.container.queryAll(({ type }) => typePattern.test(type));
}

it("labels the picture with its description", async () => {
  await render(<Illustration illustration={illustration} width={200} />);

  expect(screen.getByRole("img", { name: illustration.description })).toBeOnTheScreen();
});

it("keeps the 4:3 aspect ratio", async () => {
  await render(<Illustration illustration={illustration} width={200} />);

  expect(listNativeViews(/^RNSVGSvgView/)[0]).toHaveStyle({ width: 200, height: 150 });
});

it("draws every shape", async () => {
  const turtle = getIllustration("sea-turtle");

  await render(<Illustration illustration={turtle} width={200} />);

  expect(listNativeViews(/^RNSVG(Path|Circle|Ellipse|Rect)$/)).toHaveLength(turtle.shapes.length);
});

it("clips the shapes to the given path", async () => {
  await render(
    <Svg>
      <IllustrationShapes illustration={illustration} clipPath="url(#piece)" />
    </Svg>,
  );

  expect(listNativeViews(/^RNSVGGroup$/).at(-1)).toHaveProp("clipPath", "piece");
});
