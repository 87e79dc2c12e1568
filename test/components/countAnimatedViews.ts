import type { TestInstance } from "test-renderer";

/** Counts the views in `root` that have a keyframe animation, from Reanimated's Jest style prop. */
export function countAnimatedViews(root: TestInstance): number {
  return root.queryAll(
    ({ props }) => JSON.stringify(props.jestInlineStyle ?? {}).includes("animationName"),
    { includeSelf: true },
  ).length;
}
