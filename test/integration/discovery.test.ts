import http from "node:http";
import net from "node:net";
import { registerCleanup, startTestDeployment, TestDevice } from "../support";
import { serveTlsHosts } from "../support/tls-hosts";

const WELL_KNOWN_URL = "https://example.org/.well-known/matrix/client";

function createHomeserverRoutes(
  baseUrl: string,
  { versions = ["v1.11"], flows = [{ type: "m.login.password" }] } = {}
) {
  return {
    [`${baseUrl}/_matrix/client/versions`]: { versions },
    [`${baseUrl}/_matrix/client/v3/login`]: { flows }
  };
}

const createWellKnownRoute = (baseUrl: string) => ({
  [WELL_KNOWN_URL]: { "m.homeserver": { base_url: baseUrl } }
});

const discoverServer = (
  address: string,
  options?: { allowPlainHttp: boolean }
) => new TestDevice().manager.discoverHomeserver(address, options);

test.each([
  "example.org",
  " Example.ORG/ ",
  "@ana:example.org",
  "example.org:8448",
  "https://example.org"
])("%j finds the homeserver that the well-known file names", async address => {
  await serveTlsHosts({
    ...createWellKnownRoute("https://matrix.example.org/prefix/"),
    ...createHomeserverRoutes("https://matrix.example.org/prefix")
  });

  expect((await discoverServer(address)).baseUrl).toBe(
    "https://matrix.example.org/prefix"
  );
});

test("the host itself is used when the well-known file is a 404", async () => {
  await serveTlsHosts(createHomeserverRoutes("https://example.org"));

  expect((await discoverServer("example.org")).baseUrl).toBe(
    "https://example.org"
  );
});

test("a typed port that answers wins over the well-known file", async () => {
  await serveTlsHosts({
    ...createWellKnownRoute("https://matrix.example.org"),
    ...createHomeserverRoutes("https://example.org:8448")
  });

  expect((await discoverServer("example.org:8448")).baseUrl).toBe(
    "https://example.org:8448"
  );
});

test("a certificate from an unknown authority is named as the cause", async () => {
  await serveTlsHosts(createHomeserverRoutes("https://example.org"), {
    isCertificateTrusted: false
  });

  await expect(discoverServer("example.org")).rejects.toMatchObject({
    reason: "untrustedCertificate"
  });
});

test.each([
  ["insecureRedirect", createWellKnownRoute("http://matrix.example.org")],
  [
    "serverTooOld",
    createHomeserverRoutes("https://example.org", {
      versions: ["r0.6.1", "v1.9"]
    })
  ],
  [
    "noSupportedLogin",
    createHomeserverRoutes("https://example.org", { flows: [] })
  ],
  [
    "notMatrixServer",
    { "https://example.org/_matrix/client/versions": "<html>Welcome</html>" }
  ]
])("discovery fails with %s", async (reason, routes) => {
  await serveTlsHosts(routes);

  await expect(discoverServer("example.org")).rejects.toMatchObject({ reason });
});

test("only SSO is offered when the server delegates authentication", async () => {
  const flows = [
    { type: "m.login.password" },
    { type: "m.login.sso", oauth_aware_preferred: true }
  ];
  await serveTlsHosts(createHomeserverRoutes("https://example.org", { flows }));

  expect(await discoverServer("example.org")).toMatchObject({
    supportsPassword: false,
    supportsSso: true
  });
});

describe("plain HTTP to a LAN host", () => {
  const LAN_URL = "http://synapse.home.arpa:8008";

  async function serveLanHost() {
    const { homeserver } = await startTestDeployment();
    const port = Number(new URL(homeserver.baseUrl).port);
    const connectionSpy = jest
      .spyOn(http.globalAgent, "createConnection")
      .mockImplementation(() => net.connect(port, "127.0.0.1"));
    registerCleanup(() => connectionSpy.mockRestore());
    return connectionSpy;
  }

  test("opens no connection before it is confirmed", async () => {
    const connectionSpy = await serveLanHost();

    await expect(discoverServer(LAN_URL)).rejects.toMatchObject({
      reason: "plainHttpUnconfirmed"
    });
    expect(connectionSpy).not.toHaveBeenCalled();
  });

  test("connects once it is confirmed", async () => {
    await serveLanHost();

    expect(
      (await discoverServer(LAN_URL, { allowPlainHttp: true })).baseUrl
    ).toBe(LAN_URL);
  });
});
