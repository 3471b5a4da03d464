import { openAuthSession } from "./auth-session";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const { openAuthSessionAsync } = jest.requireMock("expo-web-browser");
const LOGIN_URL = "https://example.org/_matrix/client/v3/login/sso/redirect";

test("resolves with the callback to sheaf://sso", async () => {
  openAuthSessionAsync.mockImplementationOnce(
    async (_url: string, redirectUrl: string) => ({
      type: "success",
      url: `${redirectUrl}?loginToken=abc`
    })
  );

  expect(await openAuthSession(LOGIN_URL)).toBe("sheaf://sso?loginToken=abc");
});

test.each(["cancel", "dismiss"])(
  "resolves with null on the result %s",
  async type => {
    openAuthSessionAsync.mockResolvedValueOnce({ type });

    expect(await openAuthSession(LOGIN_URL)).toBeNull();
  }
);
