import type { OutgoingRequest } from "@matrix-org/matrix-sdk-crypto-wasm";
import {
  buildClientPath,
  jsonObjectSchema,
  parseContent,
  isPermanentRefusal,
  type JsonObject,
  type MatrixClient
} from "../../matrix";
import {
  createEmitter,
  createTaskQueue,
  type Subscribable
} from "../../runtime";
import type { CryptoSdk } from "../wasm";
import type { CryptoEngine } from "./crypto-engine";
import { parseUserIds } from "./user-ids";

/** Carries the SDK's requests to the homeserver and the responses back. The SDK performs no HTTP. */
export interface KeyExchange {
  /** Sends requests that an SDK call returned, in order. */
  sendRequests(requests: readonly OutgoingRequest[]): Promise<void>;
  /** Sends the requests that the SDK has queued. */
  flushRequests(): Promise<void>;
  /** Fetches the user's devices and identity, whether or not sync has reported a change. */
  queryOwnKeys(): Promise<JsonObject>;
  /** Brings the users' device lists up to date, and creates an Olm session with each device that has none. */
  establishSessions(userIds: readonly string[]): Promise<void>;
  /** Emits after the SDK has processed devices or identities that sync reported as changed. */
  deviceListUpdates: Subscribable<void>;
}

function getRoute(
  sdk: CryptoSdk,
  request: OutgoingRequest
): { method: "POST" | "PUT"; path: string } {
  if (request instanceof sdk.ToDeviceRequest) {
    return {
      method: "PUT",
      path: buildClientPath`/sendToDevice/${request.event_type}/${request.txn_id}`
    };
  }
  if (request instanceof sdk.KeysBackupRequest) {
    return {
      method: "PUT",
      path: buildClientPath`/room_keys/keys?version=${request.version}`
    };
  }
  switch (request.type) {
    case sdk.RequestType.KeysUpload:
      return { method: "POST", path: buildClientPath`/keys/upload` };
    case sdk.RequestType.KeysQuery:
      return { method: "POST", path: buildClientPath`/keys/query` };
    case sdk.RequestType.KeysClaim:
      return { method: "POST", path: buildClientPath`/keys/claim` };
    case sdk.RequestType.SignatureUpload:
      return { method: "POST", path: buildClientPath`/keys/signatures/upload` };
    default:
      throw new Error(`Request type ${request.type} has no route`);
  }
}

export function createKeyExchange(
  engine: Pick<CryptoEngine, "runOperation">,
  client: MatrixClient
): KeyExchange {
  // The SDK returns a request until it is marked as sent, so two senders would duplicate it.
  const enqueueTask = createTaskQueue();
  const deviceListUpdates = createEmitter<void>();

  async function sendRequest(request: OutgoingRequest) {
    const route = await engine.runOperation(({ sdk }) =>
      getRoute(sdk, request)
    );
    const response = await client.sendRequest({
      ...route,
      body: parseContent(request.body),
      schema: jsonObjectSchema
    });
    const { id, type } = request;
    if (id) {
      await engine.runOperation(({ machine }) =>
        machine.markRequestAsSent(id, type, JSON.stringify(response))
      );
    }
    return response;
  }

  /** Sends the queued key queries, and returns the other queued requests. */
  async function updateDeviceLists() {
    const { queries, otherRequests } = await engine.runOperation(
      async ({ sdk, machine }) => {
        const requests = await machine.outgoingRequests();
        const { KeysQuery } = sdk.RequestType;
        return {
          queries: requests.filter(request => request.type === KeysQuery),
          otherRequests: requests.filter(request => request.type !== KeysQuery)
        };
      }
    );
    for (const query of queries) {
      await sendRequest(query);
      deviceListUpdates.emit();
    }
    return otherRequests;
  }

  async function claimOneTimeKeys(userIds: readonly string[]) {
    const request = await engine.runOperation(({ sdk, machine }) =>
      machine.getMissingSessions(parseUserIds(sdk, userIds))
    );
    if (request) await sendRequest(request);
  }

  async function flushRequests() {
    const refusals: unknown[] = [];
    for (const request of await updateDeviceLists()) {
      try {
        await sendRequest(request);
      } catch (error) {
        // A refused request must not hold up the others.
        if (!isPermanentRefusal(error)) throw error;
        refusals.push(error);
      }
    }
    // The SDK adds the devices that wait for a key or have a broken session.
    await claimOneTimeKeys([]);
    if (refusals.length > 0) throw refusals[0];
  }

  return {
    deviceListUpdates,
    flushRequests: () => enqueueTask(flushRequests),

    async sendRequests(requests) {
      for (const request of requests) await sendRequest(request);
    },

    queryOwnKeys: () =>
      enqueueTask(async () =>
        sendRequest(
          await engine.runOperation(({ machine }) =>
            machine.queryKeysForUsers([machine.userId])
          )
        )
      ),

    establishSessions: userIds =>
      enqueueTask(async () => {
        await engine.runOperation(({ sdk, machine }) =>
          machine.updateTrackedUsers(parseUserIds(sdk, userIds))
        );
        await updateDeviceLists();
        await claimOneTimeKeys(userIds);
      })
  };
}
