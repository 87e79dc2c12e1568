import { DARK_COLORS, LIGHT_COLORS } from "./colors";

export type Tone = {
  /** Solid buttons, and text or icons on a page or card. */
  color: string;
  onColor: string;
  /** Discs and chart bars. Never used for text. */
  fill: string;
  container: string;
  onContainer: string;
};

export type Tones = Record<"play" | "warning" | "break" | "bedtime" | "neutral" | "error", Tone>;

function createMaterialTones(colors: typeof LIGHT_COLORS) {
  return {
    play: {
      color: colors.primary,
      onColor: colors.onPrimary,
      fill: colors.primary,
      container: colors.primaryContainer,
      onContainer: colors.onPrimaryContainer,
    },
    break: {
      color: colors.tertiary,
      onColor: colors.onTertiary,
      fill: colors.tertiary,
      container: colors.tertiaryContainer,
      onContainer: colors.onTertiaryContainer,
    },
    neutral: {
      color: colors.onSurfaceVariant,
      onColor: colors.surface,
      fill: colors.outline,
      container: colors.surfaceVariant,
      onContainer: colors.onSurface,
    },
    error: {
      color: colors.error,
      onColor: colors.onError,
      fill: colors.error,
      container: colors.errorContainer,
      onContainer: colors.onErrorContainer,
    },
  };
}

export const LIGHT_TONES: Tones = {
  ...createMaterialTones(LIGHT_COLORS),
  warning: {
    color: "#8A5B00",
    onColor: "#FFFFFF",
    fill: "#F2B34B",
    container: "#FFEBC7",
    onContainer: "#6B4600",
  },
  bedtime: {
    color: "#30347A",
    onColor: "#FFFFFF",
    fill: "#8F94E0",
    container: "#262A63",
    onContainer: "#D5D6F5",
  },
};

export const DARK_TONES: Tones = {
  ...createMaterialTones(DARK_COLORS),
  warning: {
    color: "#F7C670",
    onColor: "#432C00",
    fill: "#F2B34B",
    container: "#523A0C",
    onContainer: "#FFE3B0",
  },
  bedtime: { ...LIGHT_TONES.bedtime, color: "#B4B7F0", onColor: "#14163A" },
};
