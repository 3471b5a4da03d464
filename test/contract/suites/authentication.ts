import { clientPath } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";

const WHOAMI_PATH = clientPath`/account/whoami`;

export function defineAuthenticationTests({
  createApi,
  createClient,
  getDeployment
}: Fixtures): void {
  test("the well-known file names the base URL with a trailing slash", async () => {
    expect(await createApi().get("/.well-known/matrix/client")).toEqual({
      "m.homeserver": { base_url: `${getDeployment().homeserver.baseUrl}/` }
    });
  });

  test("the versions include the one with authenticated media", async () => {
    const { versions } = await createApi().get("/_matrix/client/versions");

    expect(versions).toContain("v1.11");
  });

  test("an error response allows any origin", async () => {
    const response = await createApi().fetchResponse("GET", WHOAMI_PATH);

    expect(response.headers["access-control-allow-origin"]).toBe("*");
  });

  test("an unknown route is unrecognized", async () => {
    await expectError(
      createApi().get(clientPath`/unknown`),
      404,
      "M_UNRECOGNIZED"
    );
  });

  test("the login flows include passwords", async () => {
    const { flows } = await createApi().get(clientPath`/login`);

    expect(flows).toContainEqual({ type: "m.login.password" });
  });

  test("a token identifies its user and device", async () => {
    const ana = await createClient();

    expect(await ana.api.get(WHOAMI_PATH)).toMatchObject({
      user_id: ana.userId,
      device_id: ana.deviceId
    });
  });

  test("login accepts a full user ID in any case", async () => {
    const ana = await createClient();

    const laptop = await ana.signInAgain({
      identifier: { type: "m.id.user", user: ana.userId.toUpperCase() }
    });

    expect(laptop.userId).toBe(ana.userId);
  });

  test("a wrong password is forbidden", async () => {
    const ana = await createClient();

    await expectError(
      ana.signInAgain({ password: "wrong" }),
      403,
      "M_FORBIDDEN"
    );
  });

  test("an unknown login token is forbidden", async () => {
    const login = createApi().post(clientPath`/login`, {
      type: "m.login.token",
      token: "unknown"
    });

    await expectError(login, 403, "M_FORBIDDEN");
  });

  test("login with a known device ID reuses the device", async () => {
    const ana = await createClient();

    await ana.signInAgain({ device_id: ana.deviceId });

    expect(await ana.api.get(clientPath`/devices`)).toMatchObject({
      devices: [{ device_id: ana.deviceId }]
    });
  });

  test("a request without a token is unauthorized", async () => {
    await expectError(createApi().get(WHOAMI_PATH), 401, "M_MISSING_TOKEN");
  });

  test("logout revokes the token", async () => {
    const ana = await createClient();

    await ana.api.post(clientPath`/logout`);

    await expectError(ana.api.get(WHOAMI_PATH), 401, "M_UNKNOWN_TOKEN", {
      soft_logout: false
    });
  });
}
