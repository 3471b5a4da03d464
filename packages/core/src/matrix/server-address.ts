import { removeInvisibleCharacters } from "../runtime";

export interface ServerAddress {
  scheme: "http" | "https";
  hostname: string;
  /** The hostname with its port, if it has one. */
  host: string;
  /** Without a trailing slash. */
  baseUrl: string;
}

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([\p{L}\p{N}_-]+(?:\.[\p{L}\p{N}_-]+)*|\[[0-9a-f:]+\])\.?(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#]\S*)?$/iu;
/** `@ana:` of a Matrix ID, or `ana@` of one written like an email address. */
const USER_PREFIX_PATTERN = /^(@[^\s:]+:|[^\s@/]+@)/;
const MAX_PORT = 65_535;
const MAX_ADDRESS_LENGTH = 2048;

/** Reads a server name, URL or Matrix ID as people type or paste it. HTTPS is the default. */
export function parseServerAddress(text: string): ServerAddress | null {
  if (text.length > MAX_ADDRESS_LENGTH) return null;
  const address = removeInvisibleCharacters(text)
    .trim()
    .replace(USER_PREFIX_PATTERN, "");
  const [, typedScheme, typedHostname, port, path = ""] =
    ADDRESS_PATTERN.exec(address) ?? [];
  if (!typedHostname || Number(port) > MAX_PORT) return null;

  const scheme = typedScheme?.toLowerCase() === "http" ? "http" : "https";
  const hostname = typedHostname.toLowerCase();
  const host = port ? `${hostname}:${port}` : hostname;
  const pathPrefix = path.replace(/\/_matrix(\/.*)?$/, "").replace(/\/+$/, "");
  return {
    scheme,
    hostname,
    host,
    baseUrl: `${scheme}://${host}${pathPrefix}`
  };
}

/** Whether requests to `address` would leave the device unencrypted. */
export function isPlainHttpAddress({
  scheme,
  hostname
}: ServerAddress): boolean {
  return (
    scheme === "http" && !/^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname)
  );
}
