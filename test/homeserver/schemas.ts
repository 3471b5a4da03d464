import { z } from "zod";

export const jsonObjectSchema = z.record(z.string(), z.unknown());

export const reasonSchema = z
  .object({ reason: z.string().optional() })
  .default({});

export const passwordCredentialsSchema = z.object({
  type: z.literal("m.login.password"),
  identifier: z.object({ type: z.literal("m.id.user"), user: z.string() }),
  password: z.string()
});
