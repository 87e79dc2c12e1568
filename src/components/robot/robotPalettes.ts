export const DAY_PALETTE = {
  shell: "#FFFFFF",
  outline: "#DADCF7",
  limb: "#A9AEF5",
  visor: "#262A63",
  face: "#9FF3E4",
  cheek: "#F3A9B8",
  antenna: "#F2B34B",
  badge: "#4F54B4",
  badgeDial: "#FFD98A",
  thruster: "#8FDCD0",
};

export type RobotPalette = typeof DAY_PALETTE;

export const NIGHT_PALETTE: RobotPalette = {
  ...DAY_PALETTE,
  shell: "#B9BBE2",
  outline: "#989BCF",
  limb: "#6D71BA",
  face: "#8FCBC3",
  antenna: "#D9C48D",
  badge: "#6D71BA",
  badgeDial: "#D9C48D",
  thruster: "#5A62AE",
};
