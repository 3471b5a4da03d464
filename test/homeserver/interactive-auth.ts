import { z } from "zod";
import { ForbiddenError, HttpError } from "./errors";
import { createOpaqueId } from "./identifiers";
import { passwordCredentialsSchema } from "./schemas";
import type { Store } from "./store";
import type { User } from "./store/users";

const requestSchema = z
  .object({ auth: z.looseObject({ session: z.string().optional() }).nullish() })
  .default({});

/** Throws the 401 challenge unless the `auth` of `requestBody` proves that `user` is present. */
export function requireInteractiveAuth(
  store: Store,
  user: User,
  requestBody: unknown
): void {
  const { auth } = requestSchema.parse(requestBody);
  const session = auth?.session ?? createOpaqueId();
  if (store.confirmedAuthSessionIds.delete(session)) return;

  const flows = store.settings.loginMethods.map(method => ({
    stages: [`m.login.${method}`]
  }));
  const challenge = { session, flows, params: {} };
  if (auth?.type !== "m.login.password") throw new HttpError(401, challenge);

  const { identifier, password } = passwordCredentialsSchema.parse(auth);
  const authenticatedUser = store.users.findByCredentials(
    identifier.user,
    password
  );
  if (!authenticatedUser) {
    throw new HttpError(401, {
      ...challenge,
      completed: [],
      errcode: "M_FORBIDDEN",
      error: "Invalid username or password"
    });
  }
  if (authenticatedUser !== user) throw new ForbiddenError("Invalid auth");
}
