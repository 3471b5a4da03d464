import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const evaluationSetSchema = z.object({
  messages: z.array(z.object({ id: z.number(), text: z.string() })).min(1),
  queries: z
    .array(
      z.object({
        text: z.string(),
        kind: z.enum(["semantic", "keyword"]),
        relevant_ids: z.array(z.number()).min(1)
      })
    )
    .min(1)
});

export type EvaluationSet = z.infer<typeof evaluationSetSchema>;

export function readEvaluationSet(
  filePath = path.join(__dirname, "evaluation.json")
): EvaluationSet {
  const result = evaluationSetSchema.safeParse(
    JSON.parse(readFileSync(filePath, "utf8"))
  );
  if (result.success) return result.data;
  throw new Error(
    `${filePath} is not an evaluation set:\n${z.prettifyError(result.error)}`
  );
}
