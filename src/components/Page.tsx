import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";

import { AppBar, type AppBarAction } from "./AppBar";

type Props = {
  title?: string;
  onBack?: () => void;
  actions?: AppBarAction[];
  /** Full-width artwork that scrolls with the content and extends under the status bar. */
  hero?: ReactNode;
  /** Above the columns, in the same position with and without `secondaryColumn`. */
  header?: ReactNode;
  /** A second column on wide screens; it follows `children` on narrow ones. */
  secondaryColumn?: ReactNode;
  /** Pinned above the keyboard, or after the content if large text leaves too little height. */
  footer?: ReactNode;
  children?: ReactNode;
};

const TWO_COLUMN_MIN_WIDTH = 840;
const PINNED_FOOTER_MIN_HEIGHT = 440;
const SINGLE_COLUMN_MAX_WIDTH = 640;
const TWO_COLUMN_MAX_WIDTH = 1080;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

const Root = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const SafeArea = styled.View<{ $insets: EdgeInsets }>`
  flex: 1;
  padding: ${({ $insets }) =>
    `${$insets.top}px ${$insets.right}px ${$insets.bottom}px ${$insets.left}px`};
`;

const Centered = styled.View<{ $maxWidth: number }>`
  width: 100%;
  max-width: ${({ $maxWidth }) => $maxWidth}px;
  align-self: center;
`;

const FloatingBar = styled.View<{ $top: number }>`
  position: absolute;
  z-index: 1;
  top: ${({ $top }) => $top}px;
  left: 0;
  right: 0;
  pointer-events: box-none;
`;

const Header = styled(Centered)`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 4px 16px 12px;
`;

const Columns = styled(Centered)<{ $isSplit: boolean }>`
  flex-grow: 1;
  flex-direction: ${({ $isSplit }) => ($isSplit ? "row" : "column")};
  gap: ${({ theme, $isSplit }) => ($isSplit ? theme.spacing.lg : theme.spacing.md)}px;
  padding: 4px 16px 24px;
`;

const ContentColumn = styled.View<{ $isFlexible: boolean; $isSplit: boolean }>`
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  flex-basis: ${({ $isSplit }) => ($isSplit ? "0px" : "auto")};
  gap: ${({ theme }) => theme.spacing.md}px;
`;

const Footer = styled(Centered)`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: 8px 16px 12px;
`;

const PinnedArea = styled.View`
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
`;

/** The frame of every parent screen. Its navigator must hide the native header. */
export function Page(props: Props) {
  const { title, onBack, actions, hero, header, secondaryColumn, footer, children } = props;
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isSplit = Boolean(secondaryColumn) && width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const maxWidth = isSplit ? TWO_COLUMN_MAX_WIDTH : SINGLE_COLUMN_MAX_WIDTH;
  const isFooterPinned = height / fontScale >= PINNED_FOOTER_MIN_HEIGHT;
  const footerBar = footer && <Footer $maxWidth={SINGLE_COLUMN_MAX_WIDTH}>{footer}</Footer>;
  const appBar = (title !== undefined || onBack || actions) && (
    <AppBar title={title} onBack={onBack} actions={actions} />
  );

  return (
    <Root behavior="padding">
      <SafeArea
        $insets={{
          ...insets,
          top: hero ? 0 : insets.top,
          bottom: isAboveTabBar ? 0 : insets.bottom,
        }}
      >
        {!hero && <Centered $maxWidth={maxWidth}>{appBar}</Centered>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCROLL_CONTENT_STYLE}
        >
          {hero && <FloatingBar $top={insets.top}>{appBar}</FloatingBar>}
          {hero}
          {header && <Header $maxWidth={SINGLE_COLUMN_MAX_WIDTH}>{header}</Header>}
          <Columns $maxWidth={maxWidth} $isSplit={isSplit}>
            <ContentColumn $isSplit={isSplit} $isFlexible={isSplit || !secondaryColumn}>
              {children}
            </ContentColumn>
            {secondaryColumn && (
              <ContentColumn $isSplit={isSplit} $isFlexible={isSplit}>
                {secondaryColumn}
              </ContentColumn>
            )}
          </Columns>
          {!isFooterPinned && footerBar}
        </ScrollView>
        {isFooterPinned && footerBar && <PinnedArea>{footerBar}</PinnedArea>}
      </SafeArea>
    </Root>
  );
}
