import { screen } from "@testing-library/react-native";
import { errorResponses, type HomeserverSettings } from "../homeserver";
import {
  ACCOUNT,
  createTestAppPlatform,
  fillField,
  pressButton,
  renderApp,
  startEmptyHomeserver,
  submitCredentials,
  submitServerAddress
} from "./support";

const LOGIN_ROUTE = { method: "POST", path: "/login" } as const;

async function openSignIn(
  loginMethods: HomeserverSettings["loginMethods"] = ["password"]
) {
  const server = await startEmptyHomeserver({ loginMethods });
  const openAuthSession = jest.fn<Promise<string | null>, [string]>(url =>
    server.completeSsoLogin(url, ACCOUNT.username)
  );
  const platform = renderApp({ ...createTestAppPlatform(), openAuthSession });
  await submitServerAddress(server.baseUrl);
  await screen.findByRole("heading", { name: "Sign in" });
  return { server, platform, openAuthSession };
}

describe("with a password", () => {
  test("the right password opens Verify device", async () => {
    await openSignIn();

    await submitCredentials(ACCOUNT);

    expect(
      await screen.findByRole("heading", { name: "Verify this device" })
    ).toBeOnTheScreen();
  });

  test("Sign in is disabled until the password is entered", async () => {
    await openSignIn();

    await fillField("Username", ACCOUNT.username);

    expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
  });

  test("a wrong password shows an error and keeps the input", async () => {
    await openSignIn();

    await submitCredentials({ ...ACCOUNT, password: "wrong" });

    expect(
      await screen.findByText("Wrong username or password")
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("wrong");
  });

  test("the password is hidden until the user reveals it", async () => {
    await openSignIn();
    expect(screen.getByLabelText("Password")).toHaveProp(
      "secureTextEntry",
      true
    );

    await pressButton("Show password");

    expect(screen.getByLabelText("Password")).toHaveProp(
      "secureTextEntry",
      false
    );
  });

  test("a 429 says how long to wait", async () => {
    const { server } = await openSignIn();
    server.faults.respond(LOGIN_ROUTE, errorResponses.rateLimited(300_000));

    await submitCredentials(ACCOUNT);

    expect(
      await screen.findByText("Too many attempts. Try again in 5 minutes.")
    ).toBeOnTheScreen();
  });

  test("a lost connection is not reported as a wrong password", async () => {
    const { server } = await openSignIn();
    server.faults.setReachable(false);

    await submitCredentials(ACCOUNT);

    expect(
      await screen.findByText(/Can't reach your server/)
    ).toBeOnTheScreen();
  });

  test("an offline device shows a banner", async () => {
    const { platform } = await openSignIn();

    platform.connectivity.setValue(false);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe("with SSO", () => {
  test("completing it in the browser opens Verify device", async () => {
    await openSignIn(["password", "sso"]);

    await pressButton("Continue with SSO");

    expect(
      await screen.findByRole("heading", { name: "Verify this device" })
    ).toBeOnTheScreen();
  });

  test("closing the browser shows no error", async () => {
    const { openAuthSession } = await openSignIn(["sso"]);
    let closeBrowser = () => {};
    openAuthSession.mockReturnValue(
      new Promise(resolve => (closeBrowser = () => resolve(null)))
    );
    await pressButton("Continue with SSO");
    await screen.findByRole("button", {
      name: "Continue with SSO",
      busy: true
    });

    closeBrowser();

    await screen.findByRole("button", {
      name: "Continue with SSO",
      busy: false
    });
    expect(screen.queryByText("Details")).toBeNull();
  });

  test("a callback without a login token shows an error", async () => {
    const { platform, openAuthSession } = await openSignIn(["sso"]);
    openAuthSession.mockResolvedValue(platform.ssoRedirectUrl);

    await pressButton("Continue with SSO");

    expect(
      await screen.findByText(/SSO sign-in didn't finish/)
    ).toBeOnTheScreen();
  });

  test("a server without it shows no SSO button", async () => {
    await openSignIn(["password"]);

    expect(screen.queryByText("Continue with SSO")).toBeNull();
  });

  test("a server with nothing else shows no password field", async () => {
    await openSignIn(["sso"]);

    expect(screen.queryByLabelText("Password")).toBeNull();
  });
});
