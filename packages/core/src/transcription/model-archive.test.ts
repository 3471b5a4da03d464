import { zipSync } from "fflate";
import { createModelExtractor } from "./model-archive";

const MAX_BYTES = 100_000;

function createArchive(entryNames: string[], sizeBytes = 100): Uint8Array {
  return zipSync(
    Object.fromEntries(
      entryNames.map(name => [name, new Uint8Array(sizeBytes)])
    )
  );
}

function extractPaths(archive: Uint8Array): string[] {
  const chunks = createModelExtractor(MAX_BYTES)(archive, true);
  return [...new Set(chunks.map(chunk => chunk.relativePath))];
}

test.each([
  ["an enclosing directory", ["vosk-de/", "vosk-de/am/final.mdl"]],
  ["no enclosing directory", ["am/final.mdl"]],
  ["a renamed directory", ["Modèle (1)/am/final.mdl"]],
  ["Windows separators", ["vosk-de\\am\\final.mdl"]],
  [
    "Finder's metadata",
    ["de/.DS_Store", "__MACOSX/de/am/._final.mdl", "de/am/final.mdl"]
  ]
])("extracts an archive with %s", (_description, entryNames) => {
  expect(extractPaths(createArchive(entryNames))).toEqual(["am/final.mdl"]);
});

test.each([
  "../sheaf.db",
  "de/am/../../../sheaf.db",
  "/data/sheaf.db",
  "de\\..\\..\\sheaf.db"
])("rejects the entry name %s", entryName => {
  expect(() =>
    extractPaths(createArchive(["am/final.mdl", entryName]))
  ).toThrow("unsafePath");
});

test.each([
  ["notAModel", "an archive of photos", createArchive(["trip/1.jpg"])],
  ["notAModel", "a file that is not an archive", new Uint8Array(500)],
  [
    "notAModel",
    "too many entries",
    createArchive([
      "am/final.mdl",
      ...Array.from({ length: 200 }, (_, index) => `am/${index}`)
    ])
  ],
  [
    "damaged",
    "a truncated archive",
    createArchive(["am/final.mdl"]).subarray(0, 45)
  ],
  [
    "tooLarge",
    "a small archive of a large file",
    createArchive(["am/final.mdl"], MAX_BYTES + 1)
  ]
])("reports %s for %s", (reason, _description, archive) => {
  expect(() => extractPaths(archive)).toThrow(reason);
});
