import {
  fetchLoginFlows,
  fetchVersions,
  fetchWellKnownBaseUrl,
  hasStatus,
  isRequestError,
  MatrixError,
  TransportError,
  isPlainHttpAddress,
  parseServerAddress,
  type ServerAddress
} from "../matrix";
import { DiscoveryError, type DiscoveryFailure } from "./errors";
import type { Homeserver } from "./types";

/** Matrix v1.11 introduced authenticated media. */
const MIN_MINOR_VERSION = 11;

interface DiscoveryOptions {
  allowPlainHttp: boolean;
  isConnected: boolean;
}

function isSupportedVersion(version: string): boolean {
  return Number(/^v1\.(\d+)$/.exec(version)?.[1]) >= MIN_MINOR_VERSION;
}

async function fetchLoginMethods(baseUrl: string) {
  const flows = await fetchLoginFlows(baseUrl).catch((error: unknown) => {
    if (hasStatus(error, 404)) return [];
    throw error;
  });
  const ssoFlow = flows.find(flow => flow.type === "m.login.sso");
  const isSsoPreferred =
    ssoFlow?.oauth_aware_preferred ??
    ssoFlow?.["org.matrix.msc3824.delegated_oidc_compatibility"];
  const supportsPassword =
    !isSsoPreferred && flows.some(flow => flow.type === "m.login.password");
  if (!supportsPassword && !ssoFlow) {
    throw new DiscoveryError(
      "noSupportedLogin",
      `${baseUrl} offers neither m.login.password nor m.login.sso`
    );
  }
  return { supportsPassword, supportsSso: Boolean(ssoFlow) };
}

async function inspectHomeserver(
  name: string,
  baseUrl: string
): Promise<Homeserver> {
  const versions = await fetchVersions(baseUrl);
  if (!versions.some(isSupportedVersion)) {
    throw new DiscoveryError(
      "serverTooOld",
      `Matrix v1.${MIN_MINOR_VERSION} is required; ${baseUrl} supports ${versions.join(", ")}`
    );
  }
  return { name, baseUrl, ...(await fetchLoginMethods(baseUrl)) };
}

/** The base URL that the well-known file names. Null if there is no usable file. */
async function findDelegatedBaseUrl(
  address: ServerAddress
): Promise<string | null> {
  const origin =
    address.scheme === "https"
      ? `https://${address.hostname}`
      : `http://${address.host}`;
  const delegatedUrl = await fetchWellKnownBaseUrl(origin).catch(
    (error: unknown) => {
      if (isRequestError(error)) return null;
      throw error;
    }
  );
  if (delegatedUrl === null) return null;

  const delegatedAddress = parseServerAddress(delegatedUrl);
  if (!delegatedAddress) {
    throw new DiscoveryError(
      "notMatrixServer",
      `The well-known file of ${origin} has the invalid base_url ${delegatedUrl}`
    );
  }
  const isConfirmedHost =
    address.scheme === "http" && delegatedAddress.hostname === address.hostname;
  if (delegatedAddress.scheme === "http" && !isConfirmedHost) {
    throw new DiscoveryError(
      "insecureRedirect",
      `The well-known file of ${origin} has the unencrypted base_url ${delegatedUrl}`
    );
  }
  return delegatedAddress.baseUrl;
}

async function locateHomeserver(address: ServerAddress): Promise<Homeserver> {
  const isBareServerName = address.baseUrl === `https://${address.hostname}`;
  if (isBareServerName) {
    return inspectHomeserver(
      address.host,
      (await findDelegatedBaseUrl(address)) ?? address.baseUrl
    );
  }

  // A port, a path or http:// usually names the homeserver itself, which may advertise another address.
  try {
    return await inspectHomeserver(address.host, address.baseUrl);
  } catch (error) {
    const delegatedBaseUrl =
      isRequestError(error) && (await findDelegatedBaseUrl(address));
    if (!delegatedBaseUrl) throw error;
    return inspectHomeserver(address.host, delegatedBaseUrl);
  }
}

function classifyRequestError(
  error: Error,
  isConnected: boolean
): DiscoveryFailure {
  if (error instanceof TransportError)
    return isConnected ? error.reason : "offline";
  const isTemporary =
    error instanceof MatrixError &&
    (error.status === 429 || error.status >= 500);
  return isTemporary ? "serverError" : "notMatrixServer";
}

export async function discoverHomeserver(
  text: string,
  { allowPlainHttp, isConnected }: DiscoveryOptions
): Promise<Homeserver> {
  const address = parseServerAddress(text);
  if (!address)
    throw new DiscoveryError(
      "invalidAddress",
      `"${text}" is not a server name, URL or Matrix ID`
    );
  if (isPlainHttpAddress(address) && !allowPlainHttp) {
    throw new DiscoveryError(
      "plainHttpUnconfirmed",
      `${address.baseUrl} requires allowPlainHttp`
    );
  }

  try {
    return await locateHomeserver(address);
  } catch (error) {
    if (!isRequestError(error)) throw error;
    throw new DiscoveryError(
      classifyRequestError(error, isConnected),
      error.message
    );
  }
}
