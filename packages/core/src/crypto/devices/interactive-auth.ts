import { z } from "zod";
import {
  buildClientPath,
  jsonObjectSchema,
  MatrixError,
  readObject,
  readString,
  type JsonObject
} from "../../matrix";
import type { CryptoDependencies } from "../dependencies";

export type InteractiveAuthFailure =
  /** Ask for the account's password, and repeat the call with it. */
  | "passwordRequired"
  | "wrongPassword"
  /** The browser was closed before the user confirmed there. */
  | "notConfirmed"
  | "unsupportedMethod";

export class InteractiveAuthError extends Error {
  override name = "InteractiveAuthError";
  readonly reason: InteractiveAuthFailure;

  constructor(reason: InteractiveAuthFailure) {
    super(`Interactive authentication failed: ${reason}`);
    this.reason = reason;
  }
}

const PASSWORD_STAGE = "m.login.password";
const OAUTH_STAGES = ["m.oauth", "org.matrix.cross_signing_reset"];

const challengeSchema = z.object({
  session: z.string().optional(),
  flows: z.array(z.object({ stages: z.array(z.string()) })),
  params: jsonObjectSchema.optional()
});

type Challenge = z.infer<typeof challengeSchema>;
type ProtectedRequest = (auth?: JsonObject) => Promise<void>;
type AuthDependencies = Pick<
  CryptoDependencies,
  "client" | "userId" | "openAuthSession"
>;

/** Null if `request` succeeded. */
async function catchChallenge(
  request: Promise<void>
): Promise<Challenge | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (!(error instanceof MatrixError) || error.status !== 401) throw error;
    const challenge = challengeSchema.safeParse(error.body);
    if (!challenge.success) throw error;
    return challenge.data;
  }
}

function offersStage({ flows }: Challenge, stage: string): boolean {
  return flows.some(({ stages }) => stages.length === 1 && stages[0] === stage);
}

function getConfirmationUrl(
  challenge: Challenge,
  { client }: AuthDependencies
): string {
  if (offersStage(challenge, "m.login.sso") && challenge.session) {
    return client.authorizePath(
      buildClientPath`/auth/m.login.sso/fallback/web?session=${challenge.session}`
    ).url;
  }
  const stage = OAUTH_STAGES.find(name => offersStage(challenge, name));
  const url = stage && readString(readObject(challenge.params, stage), "url");
  if (!url || !/^https?:\/\//.test(url))
    throw new InteractiveAuthError("unsupportedMethod");
  return url;
}

/** Answers the homeserver's challenge with `password` or in the browser. Rejects with `InteractiveAuthError`. */
export async function sendWithInteractiveAuth(
  sendRequest: ProtectedRequest,
  password: string | undefined,
  dependencies: AuthDependencies
): Promise<void> {
  const challenge = await catchChallenge(sendRequest());
  if (!challenge) return;
  const { session } = challenge;

  if (offersStage(challenge, PASSWORD_STAGE)) {
    if (password === undefined)
      throw new InteractiveAuthError("passwordRequired");
    const identifier = { type: "m.id.user", user: dependencies.userId };
    const auth = { type: PASSWORD_STAGE, session, identifier, password };
    if (await catchChallenge(sendRequest(auth)))
      throw new InteractiveAuthError("wrongPassword");
  } else {
    await dependencies.openAuthSession(
      getConfirmationUrl(challenge, dependencies)
    );
    if (await catchChallenge(sendRequest({ session })))
      throw new InteractiveAuthError("notConfirmed");
  }
}
