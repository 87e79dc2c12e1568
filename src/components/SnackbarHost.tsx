import { useAtomValue } from "jotai";
import { createContext, type ReactNode, useCallback, useContext, useState } from "react";
import { Snackbar } from "react-native-paper";
import { useTheme } from "styled-components/native";

import { tabletSettingsAtom } from "../core/tablet/SettingsStore";

type ShowSnackbar = (text: string) => void;

type Props = { children: ReactNode };

const VISIBLE_DURATION_MS = 5000;

/** Keeps the message above a tab bar or a pinned footer, and lets touches through to them. */
const WRAPPER_STYLE = { bottom: 80, maxWidth: 560, alignSelf: "center" } as const;
/** The tab bar on a child's tablet also holds the button that closes the parent area. */
const TABLET_WRAPPER_STYLE = { ...WRAPPER_STYLE, bottom: 140 };

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarHost({ children }: Props) {
  const { shape } = useTheme();
  const isChildTablet = Boolean(useAtomValue(tabletSettingsAtom));
  const [message, setMessage] = useState({ id: 0, text: "", isVisible: false });
  const showSnackbar = useCallback(
    (text: string) => setMessage(({ id }) => ({ id: id + 1, text, isVisible: true })),
    [],
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={message.id}
        visible={message.isVisible}
        duration={VISIBLE_DURATION_MS}
        style={{ borderRadius: shape.medium }}
        wrapperStyle={isChildTablet ? TABLET_WRAPPER_STYLE : WRAPPER_STYLE}
        onDismiss={() => setMessage((current) => ({ ...current, isVisible: false }))}
      >
        {message.text}
      </Snackbar>
    </SnackbarContext>
  );
}

/** Returns a function that shows a brief message, replacing the previous one. */
export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error("useShowSnackbar requires a SnackbarHost ancestor");
  }
  return showSnackbar;
}
