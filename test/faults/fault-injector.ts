import type { Deployment } from "../bridges";
import { createNodeDatabaseProvider } from "../fakes/node-databases";
import { errorResponses, type FakeHomeserver } from "../homeserver";
import type { TestDevice } from "../support";
import { CHAT_COUNT } from "./chats";
import { MAX_SEND_ATTEMPTS, type Fault } from "./simulation-plan";

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;
const GAP_STATEMENT_PATTERN = /^INSERT INTO gaps/;
const RETRY_AFTER_MS = 20;

export class DiskFullError extends Error {
  override message = "SQLITE_FULL: database or disk is full";
}

/** Repeats an earlier incremental sync, whose response overlaps what the device has stored. */
async function fetchOverlappingSync(
  homeserver: FakeHomeserver,
  requestOffset: number
) {
  const [request] = homeserver
    .findRequests({ path: "/sync" })
    .filter(({ query }) => query.since)
    .slice(-requestOffset);
  if (!request) throw new Error("The device has sent no incremental sync");
  const query = new URLSearchParams({ ...request.query, timeout: "0" });
  const response = await fetch(
    `${homeserver.internalUrl}${request.path}?${query}`,
    { headers: { authorization: String(request.headers.authorization) } }
  );
  return { status: response.status, body: await response.json() };
}

/** Replaces the database provider of `device`, which takes effect at its next restart. */
export function createFaultInjector(
  { homeserver }: Deployment,
  device: TestDevice
) {
  const { faults } = homeserver;
  /** One element per upcoming write statement; true makes it fail. */
  let writeFailures: boolean[] = [];
  let hasBeenOffline = false;
  /** The kinds of fault that have affected the device. An injected one can be cleared before that. */
  const firedKinds = new Set<Fault["kind"]>();

  device.platform.databases = createNodeDatabaseProvider(
    device.platform.dataDirectory,
    sql => {
      if (WRITE_STATEMENT_PATTERN.test(sql) && writeFailures.shift()) {
        firedKinds.add("fullDisk");
        throw new DiskFullError();
      }
      // An offline period counts once it has led to a limited sync.
      if (hasBeenOffline && GAP_STATEMENT_PATTERN.test(sql))
        firedKinds.add("offline");
    }
  );

  /** Waits for an open request first. An offline device has none. */
  async function resetConnections() {
    if (!device.platform.connectivity.getValue()) return;
    await device.waitThroughBackoff(() =>
      expect(homeserver.getOpenRequestCount()).toBeGreaterThan(0)
    );
    faults.setReachable(false);
    faults.setReachable(true);
    firedKinds.add("connectionReset");
  }

  async function injectFault({ kind, path, size }: Fault): Promise<void> {
    const onMatch = () => firedKinds.add(kind);
    switch (kind) {
      case "droppedRequest":
        return faults.dropRequest({ path, onMatch });
      case "lostResponse":
        return faults.dropResponse({ path, onMatch });
      case "connectionReset":
        return resetConnections();
      case "rateLimit":
        return faults.respond(
          { path, times: size, onMatch },
          errorResponses.rateLimited(RETRY_AFTER_MS)
        );
      case "internalError":
        return faults.respond({ path, onMatch }, errorResponses.internalError);
      case "sendOutage":
        return faults.respond(
          { path: "/send/", times: MAX_SEND_ATTEMPTS * CHAT_COUNT, onMatch },
          errorResponses.badGateway
        );
      case "duplicatedSync":
        faults.respond(
          { path: "/sync", onMatch },
          await fetchOverlappingSync(homeserver, size + 1)
        );
        return device.syncNow();
      case "offline":
        hasBeenOffline = true;
        return device.setConnected(false);
      case "fullDisk":
        writeFailures.push(
          ...Array.from({ length: 2 * size }, (_, index) => index >= size)
        );
        return;
      case "restart":
        await device.restartApp();
        firedKinds.add(kind);
    }
  }

  function clearFaults() {
    faults.clear();
    writeFailures = [];
  }

  return { injectFault, clearFaults, firedKinds };
}
