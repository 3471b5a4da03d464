import { z } from "zod";

const resultSchema = z.object({ text: z.string() });

/** Joins the JSON results that a Vosk recognizer returns at each pause and at the end. */
export function joinVoskResults(results: readonly string[]): string {
  return results
    .map(result => resultSchema.parse(JSON.parse(result)).text)
    .filter(Boolean)
    .join(" ");
}
