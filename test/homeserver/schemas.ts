import { z } from "zod";

export const jsonObjectSchema = z.record(z.string(), z.unknown());

export const reasonSchema = z
  .object({ reason: z.string().optional() })
  .default({});

export const identifierSchema = z.object({
  type: z.literal("m.id.user"),
  user: z.string()
});

export const passwordCredentialsSchema = z.object({
  type: z.literal("m.login.password"),
  identifier: identifierSchema,
  password: z.string()
});

/** A map from user ID to device ID or key ID to `valueSchema`. */
export function createUserMapSchema<Value extends z.ZodType>(
  valueSchema: Value
) {
  return z.record(z.string(), z.record(z.string(), valueSchema));
}

/** A device's identity keys, or a cross-signing key. */
export const signedKeySchema = z.looseObject({
  user_id: z.string(),
  keys: z.record(z.string(), z.string()),
  signatures: createUserMapSchema(z.string()).optional()
});

export type SignedKey = z.infer<typeof signedKeySchema>;

export const crossSigningKeysSchema = z
  .object({
    master_key: signedKeySchema,
    self_signing_key: signedKeySchema,
    user_signing_key: signedKeySchema
  })
  .partial();

export type CrossSigningKeys = z.infer<typeof crossSigningKeysSchema>;
