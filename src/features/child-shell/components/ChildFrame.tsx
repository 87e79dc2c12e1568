import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ScrollView, StatusBar } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";

import { type ComfortSettings, comfortSettingsAtom } from "../../../atoms/tabletAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { Scene, type SceneDetail } from "../../../components/scene/Scene";
import type { SceneVariant } from "../../../components/scene/scenePalettes";
import { Row } from "../../../components/Stack";

type Props = {
  sceneVariant: SceneVariant;
  /** Set it only where the content leaves the horizon uncovered. */
  hasSun?: boolean;
  topBarStart?: ReactNode;
  topBarEnd?: ReactNode;
  children: ReactNode;
};

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

const Content = styled.View<{ $insets: EdgeInsets; $margin: number }>`
  flex-grow: 1;
  gap: ${({ $margin }) => Math.min(16, $margin - 4)}px;
  padding-top: ${({ $insets, $margin }) => $insets.top + $margin}px;
  padding-right: ${({ $insets, $margin }) => $insets.right + $margin}px;
  padding-bottom: ${({ $insets, $margin }) => $insets.bottom + $margin}px;
  padding-left: ${({ $insets, $margin }) => $insets.left + $margin}px;
`;

const TopBar = styled(Row)<{ $isCompact: boolean }>`
  min-height: ${({ $isCompact }) => ($isCompact ? 48 : 56)}px;
  align-items: flex-start;
`;

const TopBarEnd = styled(Row)`
  flex-grow: 1;
  flex-shrink: 1;
  justify-content: flex-end;
`;

export function getSceneDetail({ isScenePlain, isQuietLook }: ComfortSettings): SceneDetail {
  if (isScenePlain) {
    return "plain";
  }
  return isQuietLook ? "quiet" : "full";
}

/** The landscape, safe area and top bar of a child screen. It scrolls only when it overflows. */
export function ChildFrame({ sceneVariant, hasSun, topBarStart, topBarEnd, children }: Props) {
  const comfortSettings = useAtomValue(comfortSettingsAtom);
  const insets = useSafeAreaInsets();
  const { isCompact } = useChildLayout();

  return (
    <Scene variant={sceneVariant} detail={getSceneDetail(comfortSettings)} hasSun={hasSun}>
      <StatusBar barStyle={sceneVariant === "night" ? "light-content" : "dark-content"} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={SCROLL_CONTENT_STYLE}>
        <Content $insets={insets} $margin={isCompact ? 12 : 28}>
          <TopBar $gap="sm" $isWrapping $isCompact={isCompact}>
            {topBarStart}
            <TopBarEnd $gap="sm" $isWrapping>
              {topBarEnd}
            </TopBarEnd>
          </TopBar>
          {children}
        </Content>
      </ScrollView>
    </Scene>
  );
}
