import type { ReactNode } from "react";
import styled from "styled-components/native";

import { FadeIn } from "../FadeIn";
import { Landscape } from "./Landscape";
import { SCENE_PALETTES, type SceneVariant } from "./scenePalettes";

/** `quiet` keeps only the sky and the hills; `plain` is one flat colour. */
export type SceneDetail = "full" | "quiet" | "plain";

type Props = {
  variant: SceneVariant;
  detail?: SceneDetail;
  hasSun?: boolean;
  children?: ReactNode;
};

const Root = styled.View<{ $variant: SceneVariant }>`
  flex: 1;
  overflow: hidden;
  background-color: ${({ $variant }) => SCENE_PALETTES[$variant].plain};
`;

const Backdrop = styled(FadeIn)`
  position: absolute;
  width: 100%;
  height: 100%;
`;

export function Scene({ variant, detail = "full", hasSun = false, children }: Props) {
  return (
    <Root $variant={variant}>
      {detail !== "plain" && (
        <Backdrop key={variant} testID={`scene-${variant}-${detail}`} aria-hidden>
          <Landscape variant={variant} hasDecorations={detail === "full"} hasSun={hasSun} />
        </Backdrop>
      )}
      {children}
    </Root>
  );
}
