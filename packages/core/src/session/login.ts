import {
  getSsoUrl,
  hasErrorCode,
  hasStatus,
  isRequestError,
  MatrixError,
  postLogin,
  TransportError,
  type Credentials,
  type JsonObject
} from "../matrix";
import { removeInvisibleCharacters } from "../runtime";
import { SignInError, type SignInFailure } from "./errors";
import type { CorePlatform } from "./platform";

const SSO_STATE_BYTES = 16;

/** Accepts `ana`, `@ana`, `@ana:example.org`, `ana:example.org` and an email address. */
export function createLoginIdentifier(username: string): JsonObject {
  const name = removeInvisibleCharacters(username).trim().replace(/^@/, "");
  if (name.includes("@"))
    return { type: "m.id.thirdparty", medium: "email", address: name };
  return { type: "m.id.user", user: name.includes(":") ? `@${name}` : name };
}

/** Runs SSO in the browser and returns its login token. */
export async function obtainSsoToken(
  baseUrl: string,
  platform: Pick<
    CorePlatform,
    "createRandomHex" | "openAuthSession" | "ssoRedirectUrl"
  >
): Promise<string> {
  // The state value proves that the callback answers this request and not a link from elsewhere.
  const state = platform.createRandomHex(SSO_STATE_BYTES);
  const callbackUrl = await platform.openAuthSession(
    getSsoUrl(baseUrl, `${platform.ssoRedirectUrl}?state=${state}`)
  );
  if (callbackUrl === null)
    throw new SignInError("ssoCancelled", "The SSO browser was closed");

  const parameters = new URL(callbackUrl).searchParams;
  const loginToken = parameters.get("loginToken");
  if (!loginToken || parameters.get("state") !== state) {
    throw new SignInError(
      "ssoFailed",
      "The SSO callback has no loginToken or an unexpected state"
    );
  }
  return loginToken;
}

function classifyLoginError(error: Error, loginType: unknown): SignInFailure {
  if (error instanceof TransportError) return "unreachable";
  if (hasStatus(error, 429)) return "rateLimited";
  if (hasErrorCode(error, "M_USER_DEACTIVATED")) return "accountDeactivated";
  if (hasErrorCode(error, "M_USER_LOCKED")) return "accountLocked";
  if (!hasErrorCode(error, "M_FORBIDDEN")) return "serverError";
  return loginType === "m.login.password" ? "wrongCredentials" : "ssoFailed";
}

/** Rejects with `SignInError`. */
export async function requestCredentials(
  baseUrl: string,
  body: JsonObject
): Promise<Credentials> {
  try {
    return await postLogin(baseUrl, body);
  } catch (error) {
    if (!isRequestError(error)) throw error;
    const reason = classifyLoginError(error, body.type);
    const retryAfterMs =
      reason === "rateLimited" && error instanceof MatrixError
        ? error.retryAfterMs
        : null;
    throw new SignInError(reason, error.message, retryAfterMs);
  }
}
