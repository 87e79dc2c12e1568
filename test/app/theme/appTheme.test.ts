import {
  createNavigationTheme,
  DARK_APP_THEME,
  LIGHT_APP_THEME,
} from "../../../src/app/theme/appTheme";

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_APP_THEME],
  ["dark", DARK_APP_THEME],
])("the %s theme", (_name, theme) => {
  const { colors, tones } = theme;

  it.each(Object.entries(tones))("keeps %s text at a contrast of 4.5 or more", (_tone, tone) => {
    const ratios = [
      getContrastRatio(tone.onColor, tone.color),
      getContrastRatio(tone.onContainer, tone.container),
      getContrastRatio(tone.color, colors.surface),
      getContrastRatio(tone.color, colors.background),
    ];

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it("gives navigation the page colour and Nunito", () => {
    expect(createNavigationTheme(theme)).toMatchObject({
      dark: theme.dark,
      colors: { background: colors.background },
      fonts: { bold: { fontFamily: "Nunito-Bold" } },
    });
  });
});
