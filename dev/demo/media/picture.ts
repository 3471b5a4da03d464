import { Resvg } from "@resvg/resvg-js";

export interface Picture {
  width: number;
  height: number;
  /** SVG elements. */
  shapes: string;
}

export function repeatShape(
  count: number,
  drawShape: (index: number) => string
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

/** A number from 0 to 1 that looks random and is the same in every run. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7 + 3) * 4375.85) % 1;
}

export function drawGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>`;
}

export function renderPicture({ width, height, shapes }: Picture): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
