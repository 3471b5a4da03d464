import { strToU8, Unzip, UnzipInflate, type UnzipFile } from "fflate";

/** Vosk's small models unpack to less than this. Its large ones need gigabytes of memory. */
export const MAX_MODEL_BYTES = 500 * 1024 * 1024;
/** A line for a model's mfcc.conf, without which Vosk rejects audio below 16 kHz, such as AMR. */
export const UPSAMPLING_OPTION = "\n--allow-upsample=true\n";
const MAX_ENTRY_COUNT = 200;
/** The acoustic model, in the current and the original layout. */
const ACOUSTIC_MODEL_PATHS = ["am/final.mdl", "final.mdl"];
/** The directories of a model itself, as opposed to one that encloses it. */
const MODEL_DIRECTORIES = [
  "am",
  "conf",
  "graph",
  "ivector",
  "rescore",
  "rnnlm"
];
const SAFE_NAME_PATTERN = /^[\w-][\w.-]*$/;

export type ModelImportFailure =
  "notAModel" | "unsafePath" | "tooLarge" | "damaged";

export class ModelImportError extends Error {
  override name = "ModelImportError";
  readonly reason: ModelImportFailure;

  constructor(reason: ModelImportFailure, options?: ErrorOptions) {
    super(`Cannot import the model archive: ${reason}`, options);
    this.reason = reason;
  }
}

export interface FileChunk {
  relativePath: string;
  bytes: Uint8Array;
}

/** The entry's path within the model. Null for a directory, and for a file that no model needs, such as `.DS_Store`. */
function getRelativePath(entryName: string): string | null {
  const names = entryName.split(/[/\\]/);
  const [firstName = ""] = names;
  if (firstName === "" || names.includes(".."))
    throw new ModelImportError("unsafePath");
  const isEnclosed = names.length > 1 && !MODEL_DIRECTORIES.includes(firstName);
  const relativeNames = isEnclosed ? names.slice(1) : names;
  return relativeNames.every(name => SAFE_NAME_PATTERN.test(name))
    ? relativeNames.join("/")
    : null;
}

/**
 * Returns a function that takes the consecutive chunks of a ZIP archive and
 * returns what each unpacks to. It throws `ModelImportError`. `maxBytes`
 * applies to the real output, since an archive can declare any size.
 */
export function createModelExtractor(
  maxBytes: number
): (bytes: Uint8Array, isLast: boolean) => FileChunk[] {
  const relativePaths = new Set<string>();
  const fileChunks: FileChunk[] = [];
  let entryCount = 0;
  let unpackedByteCount = 0;

  function readEntry(entry: UnzipFile) {
    const relativePath = getRelativePath(entry.name);
    entryCount += 1;
    if (
      entryCount > MAX_ENTRY_COUNT ||
      (relativePath && relativePaths.has(relativePath))
    )
      throw new ModelImportError("notAModel");
    if (relativePath) relativePaths.add(relativePath);
    entry.ondata = (error, bytes, isEntryEnd) => {
      if (error) throw error;
      unpackedByteCount += bytes.length;
      if (unpackedByteCount > maxBytes) throw new ModelImportError("tooLarge");
      if (relativePath) fileChunks.push({ relativePath, bytes });
      if (isEntryEnd && relativePath?.endsWith("mfcc.conf"))
        fileChunks.push({ relativePath, bytes: strToU8(UPSAMPLING_OPTION) });
    };
    entry.start();
  }

  const unzip = new Unzip(readEntry);
  unzip.register(UnzipInflate);

  return (bytes, isLast) => {
    try {
      unzip.push(bytes, isLast);
    } catch (cause) {
      throw cause instanceof ModelImportError
        ? cause
        : new ModelImportError("damaged", { cause });
    }
    if (isLast && !ACOUSTIC_MODEL_PATHS.some(path => relativePaths.has(path)))
      throw new ModelImportError("notAModel");
    return fileChunks.splice(0);
  };
}
