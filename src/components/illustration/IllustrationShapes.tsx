import { memo, type ReactElement } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { IllustrationData, IllustrationShape } from "../../models/illustration";

type Props = {
  illustration: IllustrationData;
  /** A reference to a `ClipPath` in the enclosing `Svg`, such as "url(#piece-3)". */
  clipPath?: string;
  opacity?: number;
};

function renderShape(shape: IllustrationShape, index: number): ReactElement {
  switch (shape.type) {
    case "path":
      return <Path key={index} {...shape} />;
    case "circle":
      return <Circle key={index} {...shape} />;
    case "ellipse":
      return <Ellipse key={index} {...shape} />;
    case "rect":
      return <Rect key={index} {...shape} />;
  }
}

/** An illustration as an SVG group in illustration coordinates, for use inside an `Svg`. */
export const IllustrationShapes = memo(function IllustrationShapes({
  illustration,
  clipPath,
  opacity,
}: Props) {
  return (
    <G
      clipPath={clipPath}
      opacity={opacity}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {illustration.shapes.map(renderShape)}
    </G>
  );
});
