import { millisecondsInMinute } from "date-fns/constants";
import styled from "styled-components/native";

import type { ComfortSettings } from "../../../atoms/tabletAtoms";
import { ChildThemeScope } from "../../../components/child/ChildThemeScope";
import { CountdownDisc } from "../../../components/countdown/CountdownDisc";
import { Scene } from "../../../components/scene/Scene";
import { ComfortRobot, getSceneDetail } from "../../child-shell";

type Props = { label: string; settings: ComfortSettings };

const Frame = styled.View`
  width: 100%;
  aspect-ratio: 2.1;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.shape.card}px;
`;

const Stage = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: space-evenly;
`;

export function ComfortPreview({ label, settings }: Props) {
  return (
    <Frame accessible role="img" aria-label={label}>
      <ChildThemeScope>
        <Scene variant="play" detail={getSceneDetail(settings)}>
          <Stage>
            <ComfortRobot pose="wave" size={120} settings={settings} />
            <CountdownDisc
              remainingMs={18 * millisecondsInMinute}
              totalMs={30 * millisecondsInMinute}
              isRunning={false}
              size={112}
              areDigitsHidden={settings.areDigitsHidden}
              icon="gamepad-variant"
            />
          </Stage>
        </Scene>
      </ChildThemeScope>
    </Frame>
  );
}
