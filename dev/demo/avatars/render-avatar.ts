import { Resvg } from "@resvg/resvg-js";

const AVATAR_PIXELS = 336;

/** Returns a PNG, because React Native's `Image` cannot show SVG. */
export function renderAvatar(shapes: string): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${shapes}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: "width", value: AVATAR_PIXELS },
    font: { loadSystemFonts: false }
  })
    .render()
    .asPng();
}
