/** SVG shapes on a 128 × 128 canvas that inherit the hair color. */
interface HairShapes {
  behindHead?: string;
  overHead: string;
}

function drawCircles(
  radius: number,
  centers: [x: number, y: number][]
): string {
  return centers
    .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`)
    .join("");
}

const centerParting =
  '<path d="M39 60C35 34 49 26 64 26s29 8 25 34c-4-11-16-14-25-23-9 9-21 12-25 23Z"/>';

const hairStyles = {
  long: {
    behindHead:
      '<path d="M33 58c0-24 13-36 31-36s31 12 31 36c0 14 8 22 6 34-2 14-20 16-37 16s-35-2-37-16c-2-12 6-20 6-34Z"/>',
    overHead:
      '<path d="M34 70C32 38 46 25 64 25s32 13 30 45h-6c0-14-6-24-14-31-6 9-20 13-32 17l-2 14Z"/>'
  },
  bob: {
    behindHead:
      '<path d="M32 58c0-24 14-35 32-35s32 11 32 35v22c0 7-6 10-13 10H45c-7 0-13-3-13-10Z"/>',
    overHead:
      '<path d="M34 72C32 38 46 25 64 25s32 13 30 47h-7l-2-22c-14-3-28-3-42 0l-2 22Z"/>'
  },
  bun: {
    behindHead: '<circle cx="64" cy="22" r="12"/>',
    overHead: centerParting
  },
  afro: {
    behindHead: drawCircles(15, [
      [38, 72],
      [32, 55],
      [37, 38],
      [52, 27],
      [66, 24],
      [79, 28],
      [91, 39],
      [96, 55],
      [90, 72]
    ]),
    overHead: drawCircles(9, [
      [41, 46],
      [50, 37],
      [64, 34],
      [78, 37],
      [87, 46]
    ])
  },
  curls: {
    overHead: drawCircles(8.5, [
      [41, 47],
      [43, 37],
      [52, 29],
      [63, 26],
      [74, 28],
      [84, 35],
      [87, 46],
      [54, 38],
      [65, 37],
      [76, 38]
    ])
  },
  quiff: {
    overHead:
      '<path d="M40 62c-5-12-5-25 3-30 4-9 18-13 30-10 5 1 9 0 12-2 2 4 1 8 0 11 8 6 7 19 3 31l-3-1c0-7-2-13-5-18-9 3-22 3-32-1-3 5-5 12-5 19Z"/>'
  },
  cropped: {
    overHead:
      '<path d="M40 60C36 36 48 27 64 27s28 9 24 33h-2l-4-16c-11-4-25-4-36 0l-4 16Z"/>'
  },
  receding: {
    overHead:
      '<path d="M40 62c-4-10-3-20 6-26 1 8-2 16-3 26ZM88 62c4-10 3-20-6-26-1 8 2 16 3 26Z"/>'
  },
  headscarf: {
    overHead:
      '<path fill-rule="evenodd" d="M33 58c0-23 13-35 31-35s31 12 31 35c0 14-3 22-1 36 1 12-15 22-30 22s-31-10-30-22c2-14-1-22-1-36ZM64 39c-12 3-21 11-21 23 0 14 10 25 21 25s21-11 21-25c0-12-9-20-21-23Z"/>'
  }
} satisfies Record<string, HairShapes>;

export type HairStyle = keyof typeof hairStyles;

export function getHairShapes(style: HairStyle): HairShapes {
  return hairStyles[style];
}
