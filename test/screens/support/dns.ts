import dns from "node:dns";

/** Resolves to this machine, although the app cannot tell that from the name. */
export const LAN_HOSTNAME = "homeserver.test";

const LOOPBACK_ADDRESS = "127.0.0.1";
const systemLookup = dns.lookup;

/** Answers without a DNS query, so that no screen test can reach another host. */
function lookUpHostname(hostname: string, ...parameters: unknown[]) {
  if ([LAN_HOSTNAME, LOOPBACK_ADDRESS, "localhost"].includes(hostname)) {
    return Reflect.apply(systemLookup, dns, [LOOPBACK_ADDRESS, ...parameters]);
  }
  const callback = parameters.at(-1) as (error: Error) => void;
  const error = new Error(`getaddrinfo ENOTFOUND ${hostname}`);
  process.nextTick(callback, Object.assign(error, { code: "ENOTFOUND" }));
}

beforeAll(() => {
  Object.assign(dns, { lookup: lookUpHostname });
});

afterAll(() => {
  Object.assign(dns, { lookup: systemLookup });
});
