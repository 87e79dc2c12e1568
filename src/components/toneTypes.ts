import type { DefaultTheme } from "styled-components/native";

export type ToneName = keyof DefaultTheme["tones"];
