export interface DemoRecording {
  /** An Ogg Opus file in this directory. */
  fileName: string;
  text: string;
  durationMs: number;
  waveform: number[];
}

export const demoRecordings: DemoRecording[] = [
  {
    fileName: "reading-1.ogg",
    text: "and mister john dashwood had then leisure to consider how much there might be prudently in his power to do for them",
    durationMs: 7100,
    waveform: [
      5, 49, 33, 87, 74, 54, 99, 64, 78, 27, 60, 52, 39, 56, 61, 64, 26, 50, 38,
      29, 21, 34, 29, 31, 45, 42, 52, 35, 11, 5
    ]
  },
  {
    fileName: "reading-2.ogg",
    text: "he was not an ill disposed young man",
    durationMs: 2990,
    waveform: [
      7, 5, 23, 54, 66, 31, 85, 77, 37, 14, 6, 14, 44, 77, 62, 34, 75, 57, 87,
      99, 33, 57, 52, 40, 74, 75, 64, 25, 8, 6
    ]
  },
  {
    fileName: "reading-3.ogg",
    text: "unless to be rather cold hearted and rather selfish is to be ill disposed",
    durationMs: 5300,
    waveform: [
      1, 28, 62, 25, 71, 66, 39, 13, 99, 50, 40, 31, 15, 26, 36, 36, 36, 47, 14,
      24, 12, 17, 19, 30, 30, 17, 38, 36, 12, 3
    ]
  },
  {
    fileName: "reading-4.ogg",
    text: "had he married a more a amiable woman he might have been made still more respectable than he was",
    durationMs: 6050,
    waveform: [
      3, 25, 40, 62, 65, 52, 67, 29, 58, 50, 99, 39, 16, 36, 41, 36, 61, 54, 19,
      51, 44, 32, 33, 12, 45, 54, 44, 10, 20, 2
    ]
  },
  {
    fileName: "reading-5.ogg",
    text: "he might even have been made amiable himself",
    durationMs: 3290,
    waveform: [
      6, 3, 36, 51, 71, 47, 75, 57, 65, 58, 84, 68, 61, 95, 98, 63, 62, 69, 66,
      99, 96, 62, 42, 46, 85, 50, 11, 7, 7, 5
    ]
  }
];

const firstReadings = demoRecordings.slice(0, 3);

/** The first three readings in one file. */
export const longRecording: DemoRecording = {
  fileName: "reading-long.ogg",
  text: firstReadings.map(({ text }) => text).join(" "),
  durationMs: 15_390,
  waveform: firstReadings.flatMap(({ waveform }) => waveform)
};

export const silentRecording: DemoRecording = {
  fileName: "silence.ogg",
  text: "",
  durationMs: 2000,
  waveform: []
};
