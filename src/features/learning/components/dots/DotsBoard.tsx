import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Polyline } from "react-native-svg";
import { useTheme } from "styled-components/native";

import {
  ILLUSTRATION_WIDTH,
  type IllustrationData,
  type Point,
} from "../../../../models/illustration";
import { useDotsGesture } from "../../hooks/useDotsGesture";
import {
  type DotsAction,
  type DotsState,
  getNextDotIndex,
  isOutlineClosed,
} from "../../logic/dots";
import { expandRectangle, fitIllustration, getBoardPadding, type Size } from "../../logic/geometry";
import { DragLine } from "../DragLine";
import { PictureReveal } from "../PictureReveal";
import { BoardCard, PositionedPressable, PositionedView } from "../positioned";
import { DotMarkers } from "./DotMarkers";

type Props = {
  area: Size;
  illustration: IllustrationData;
  /** In illustration coordinates. */
  outline: Point[];
  isNextDotHighlighted: boolean;
  state: DotsState;
  dispatch: Dispatch<DotsAction>;
};

/** In illustration units. Lessons keep any two dots at least 36 units apart. */
const DOT_RADIUS = 16;
const DRAG_HIT_RADIUS = 26;
const LINE_WIDTH = 4;

const MAX_DOT_RADIUS_POINTS = 26;
const INITIAL_OPACITY = 0.1;
const PROGRESS_OPACITY = 0.3;

export function DotsBoard(props: Props) {
  const { area, illustration, outline, isNextDotHighlighted, state, dispatch } = props;
  const { t } = useTranslation("activity");
  const { tones, touchTarget } = useTheme();
  const padding = getBoardPadding(area);
  const board = fitIllustration({ x: 0, y: 0, ...area }, padding);
  const scale = board.width / ILLUSTRATION_WIDTH;
  const card = expandRectangle(board, padding);
  const points = outline.map(({ x, y }) => ({ x: padding + x * scale, y: padding + y * scale }));
  const { visitCount } = state;
  const hitRadius = DRAG_HIT_RADIUS * scale;
  const { pan, dragSegment } = useDotsGesture({ points, hitRadius, visitCount, dispatch });

  const isComplete = isOutlineClosed(state);
  const nextIndex = getNextDotIndex(state);
  const nextPoint = points[nextIndex];
  const opacity = isComplete
    ? 1
    : INITIAL_OPACITY + (PROGRESS_OPACITY * visitCount) / points.length;
  const visitedPoints = points.slice(0, visitCount).map(({ x, y }) => `${x},${y}`);

  return (
    <>
      <BoardCard $frame={card} $padding={padding} />
      <PictureReveal illustration={illustration} frame={board} opacity={opacity} />
      {!isComplete && nextPoint && (
        <GestureDetector gesture={pan}>
          <PositionedView $frame={card}>
            <PositionedPressable
              $frame={{ ...card, x: 0, y: 0 }}
              testID="dots-background"
              aria-hidden
              tabIndex={-1}
              onPress={() => dispatch({ type: "miss" })}
            >
              <Svg width={card.width} height={card.height}>
                <Polyline
                  points={visitedPoints.join(" ")}
                  stroke={tones.break.color}
                  strokeWidth={LINE_WIDTH * scale}
                  strokeLinejoin="round"
                  fill="none"
                />
                <DragLine
                  segment={dragSegment}
                  color={tones.break.color}
                  width={LINE_WIDTH * scale}
                />
                <DotMarkers
                  points={points}
                  radius={Math.min(DOT_RADIUS * scale, MAX_DOT_RADIUS_POINTS)}
                  visitCount={visitCount}
                  highlightedIndex={isNextDotHighlighted ? nextIndex : null}
                />
              </Svg>
            </PositionedPressable>
            {/* Only the next dot is a button: dots are closer together than a child's touch target. */}
            <PositionedPressable
              $frame={expandRectangle({ ...nextPoint, width: 0, height: 0 }, touchTarget.child / 2)}
              role="button"
              aria-label={t("dots.dotLabel", { number: nextIndex + 1 })}
              onPress={() => dispatch({ type: "visitDot", visitIndex: visitCount })}
            />
          </PositionedView>
        </GestureDetector>
      )}
    </>
  );
}
