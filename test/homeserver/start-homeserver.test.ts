import { expectError } from "../contract/fixtures";
import { signIn } from "../contract/test-client";
import { registerCleanup } from "../support/cleanup";
import { ApiClient, clientPath } from "./api-client";
import type { HomeserverSettings } from "./settings";
import { startHomeserver } from "./start-homeserver";

const account = { username: "ana", password: "secret" };

async function startWithSettings(settings: Partial<HomeserverSettings> = {}) {
  const homeserver = await startHomeserver({ accounts: [account], settings });
  registerCleanup(homeserver.close);
  return { homeserver, api: new ApiClient({ baseUrl: homeserver.baseUrl }) };
}

test("the well-known file can be switched off", async () => {
  const { api } = await startWithSettings({ servesWellKnown: false });

  await expectError(api.get("/.well-known/matrix/client"), 404, "M_NOT_FOUND");
});

test.each([true, false])(
  "an expired token reports soft_logout %s",
  async softLogout => {
    const { homeserver } = await startWithSettings();
    const client = await signIn(homeserver.baseUrl, account);

    homeserver.expireTokens({ userId: client.userId, softLogout });

    await expectError(client.sync(), 401, "M_UNKNOWN_TOKEN", {
      soft_logout: softLogout
    });
  }
);

describe("single sign-on", () => {
  async function authorizeAccount() {
    const { homeserver, api } = await startWithSettings({
      loginMethods: ["sso"]
    });
    const query = new URLSearchParams({ redirectUrl: "app://sso?state=abc" });
    const ssoUrl = `${homeserver.baseUrl}${clientPath`/login/sso/redirect`}?${query}`;
    const callbackUrl = await homeserver.completeSsoLogin(
      ssoUrl,
      account.username
    );
    return { api, callbackQuery: new URL(callbackUrl).searchParams };
  }

  test("the callback keeps the query of redirectUrl", async () => {
    const { callbackQuery } = await authorizeAccount();

    expect(callbackQuery.get("state")).toBe("abc");
  });

  test("the login token works once", async () => {
    const { api, callbackQuery } = await authorizeAccount();
    const body = {
      type: "m.login.token",
      token: callbackQuery.get("loginToken")
    };

    expect(await api.post(clientPath`/login`, body)).toMatchObject({
      user_id: "@ana:example.org"
    });
    await expectError(api.post(clientPath`/login`, body), 403, "M_FORBIDDEN");
  });
});
