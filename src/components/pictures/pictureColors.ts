export const PICTURE_COLORS = {
  ink: "#262A63",
  indigo: "#6A6FD0",
  lilac: "#A9AEF5",
  paleLilac: "#DADCF7",
  white: "#FFFFFF",
  amber: "#F2B34B",
  yellow: "#FFD98A",
  teal: "#2E9486",
  mint: "#8FDCD0",
  green: "#7CC28B",
  sky: "#BEE3F5",
  blue: "#6FB7E4",
  pink: "#F3A9B8",
  brown: "#A9754B",
  tan: "#DDAE7E",
  cream: "#FBEBD3",
};

export const ROUND_STROKE = {
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;
