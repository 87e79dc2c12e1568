import { type ReactNode, useDeferredValue } from "react";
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
  // The landscape fades in from transparent, so the content does not wait for it to render.
  const landscapeVariant = useDeferredValue<SceneVariant | null>(variant, null);

  return (
    <Root $variant={variant}>
      {detail !== "plain" && landscapeVariant && (
        <Backdrop key={landscapeVariant} testID={`scene-${landscapeVariant}-${detail}`} aria-hidden>
          <Landscape
            variant={landscapeVariant}
            hasDecorations={detail === "full"}
            hasSun={hasSun}
          />
        </Backdrop>
      )}
      {children}
    </Root>
  );
}
