export type SceneVariant = "play" | "warning" | "break" | "night" | "morning";

export type ScenePalette = {
  skyTop: string;
  skyBottom: string;
  farHill: string;
  nearHill: string;
  tree: string;
  /** The single colour of the plain scene. */
  plain: string;
};

export const SCENE_PALETTES: Record<SceneVariant, ScenePalette> = {
  play: {
    skyTop: "#D9DAFF",
    skyBottom: "#F1EDFF",
    farHill: "#CFE7DC",
    nearHill: "#B5DBC9",
    tree: "#9ACCB6",
    plain: "#ECEBF8",
  },
  warning: {
    skyTop: "#DFDCFB",
    skyBottom: "#FFEFD6",
    farHill: "#D8E7D0",
    nearHill: "#BFDBC0",
    tree: "#A3CBAC",
    plain: "#F6EFE2",
  },
  break: {
    skyTop: "#C4EBE2",
    skyBottom: "#ECF8EF",
    farHill: "#B2DFCA",
    nearHill: "#93CFB7",
    tree: "#79BDA3",
    plain: "#E1F0EB",
  },
  night: {
    skyTop: "#0D0F26",
    skyBottom: "#30347A",
    farHill: "#181B49",
    nearHill: "#101232",
    tree: "#181B49",
    plain: "#14163A",
  },
  morning: {
    skyTop: "#D3E2FA",
    skyBottom: "#FFE6CF",
    farHill: "#D3E6CB",
    nearHill: "#B8DAB9",
    tree: "#9BC8A4",
    plain: "#F6EEE6",
  },
};
