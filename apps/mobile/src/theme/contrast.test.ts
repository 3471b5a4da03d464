import { avatarColors, type ColorToken } from "./colors";
import { darkTheme, lightTheme } from "./themes";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const SURFACES: ColorToken[] = [
  "screenBackground",
  "cardBackground",
  "controlBackground"
];

const TEXT_BACKGROUNDS: [ColorToken, ColorToken[]][] = [
  ["textPrimary", [...SURFACES, "outgoingBackground", "matchHighlight"]],
  ["textSecondary", SURFACES],
  ["textTertiary", SURFACES],
  ["outgoingSecondary", ["outgoingBackground", "outgoingInset"]],
  ["outgoingLink", ["outgoingBackground"]],
  ["onPrimary", ["primary"]],
  ["linkText", [...SURFACES, "primaryContainer"]],
  ["inverseText", ["inverseBackground"]],
  ["inverseLink", ["inverseBackground"]],
  ["error", ["cardBackground", "errorContainer"]],
  ["warning", ["warningContainer"]]
];

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function computeMinimumContrast(color: string, otherColors: string[]): number {
  const ratios = otherColors.map(otherColor => {
    const ratio =
      (computeLuminance(color) + 0.05) / (computeLuminance(otherColor) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

test("the contrast of #767676 on white is 4.54", () => {
  expect(computeMinimumContrast("#767676", ["#FFFFFF"])).toBeCloseTo(4.54);
});

describe.each([lightTheme, darkTheme])(
  "$scheme theme",
  ({ colors, networkColors }) => {
    const getColors = (tokens: ColorToken[]) =>
      tokens.map(token => colors[token]);

    test.each(TEXT_BACKGROUNDS)(
      "%s has text contrast on %j",
      (text, backgrounds) => {
        expect(
          computeMinimumContrast(colors[text], getColors(backgrounds))
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    );

    test.each(Object.entries(networkColors))(
      "the %s colour has text contrast on every surface",
      (_network, color) => {
        expect(
          computeMinimumContrast(
            color,
            getColors([...SURFACES, "primaryContainer"])
          )
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    );

    test("an initial has text contrast on every avatar colour", () => {
      expect(
        computeMinimumContrast(colors.onAvatar, avatarColors)
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test("controlOutline has icon contrast on every surface", () => {
      expect(
        computeMinimumContrast(colors.controlOutline, getColors(SURFACES))
      ).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
    });
  }
);
