/**
 * Where the mautrix well-known file is looked for: at the server name, if the user
 * signed in through that domain, and otherwise at the homeserver itself. A private
 * server's name, such as `example.org`, can be a stranger's host.
 */
export function getWellKnownOrigin(
  serverName: string,
  homeserver: { name: string; baseUrl: string }
): string {
  const removePort = (host: string) => host.replace(/:\d+$/, "").toLowerCase();
  const [scheme, , homeserverHost = ""] = homeserver.baseUrl.split("/");
  const domain = removePort(serverName);
  const isOwnDomain = [homeserver.name, homeserverHost].some(host =>
    `.${removePort(host)}`.endsWith(`.${domain}`)
  );
  return isOwnDomain && scheme === "https:"
    ? `https://${domain}`
    : `${scheme}//${homeserverHost}`;
}
