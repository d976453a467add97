import { colorSchemes, fixedColors, TINT_OPACITY } from "./theme";

const MIN_CONTRAST = 4.5;
const TEXT_COLOR_NAMES = ["text", "neutral", "primary", "success", "warning", "danger", "accent"];

const parseChannels = (color) => [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast of `color` on `background`, with a tint of `color` between them at `tintOpacity`. */
function getContrast(color, background, tintOpacity = 0) {
  const channels = parseChannels(color);
  const tinted = parseChannels(background).map((channel, index) => channel + (channels[index] - channel) * tintOpacity);
  const [darker, lighter] = [getLuminance(channels), getLuminance(tinted)].sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(colorSchemes))("%s scheme", (_scheme, colors) => {
  it.each(TEXT_COLOR_NAMES)("keeps %s readable on the background, the surface and its own tint", (name) => {
    const contrasts = [colors.background, colors.surface].flatMap((background) =>
      [0, TINT_OPACITY].map((opacity) => getContrast(colors[name], background, opacity)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it("keeps a primary button's label readable", () => {
    expect(getContrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(["white", "summaryLabel", "summaryBody", "summaryHighlight"])("keeps %s readable on a summary card", (name) => {
  const contrasts = fixedColors.summaryGradient.map((background) =>
    getContrast(fixedColors[name], background, TINT_OPACITY),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

it("keeps the Call assistance label readable", () => {
  expect(getContrast(fixedColors.white, fixedColors.emergency)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
