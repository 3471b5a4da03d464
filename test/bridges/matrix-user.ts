import { setTimeout as sleep } from "node:timers/promises";
import {
  ApiClient,
  ApiError,
  clientPath,
  type ClientEvent,
  type JsonObject,
  type SyncResponse,
  type TestHomeserver
} from "../homeserver";

const LONG_POLL_TIMEOUT_MS = 30_000;
const RECONNECT_DELAY_MS = 200;
const OBSERVER_FILTER = JSON.stringify({ room: { timeline: { limit: 100 } } });

export type RoomEvent = ClientEvent & { room_id: string };
export type RoomEventListener = (event: RoomEvent) => void;

/** Acts as one user over HTTP, on the fake homeserver or on Synapse. */
export class MatrixUser {
  readonly userId: string;
  readonly api: ApiClient;
  private readonly closeSignal: AbortSignal;

  /** `asToken` belongs to an appservice whose namespace includes `userId`. */
  constructor(
    homeserver: TestHomeserver,
    { userId, asToken }: { userId: string; asToken: string }
  ) {
    this.userId = userId;
    this.api = new ApiClient({
      baseUrl: homeserver.internalUrl,
      accessToken: asToken,
      impersonatedUserId: userId
    });
    this.closeSignal = homeserver.closeSignal;
  }

  getProfile(): Promise<JsonObject> {
    return this.api.get(clientPath`/profile/${this.userId}`);
  }

  /** Sets each field whose value is defined. */
  async setProfile(fields: JsonObject): Promise<void> {
    for (const [field, value] of Object.entries(fields)) {
      if (value === undefined) continue;
      await this.api.put(clientPath`/profile/${this.userId}/${field}`, {
        [field]: value
      });
    }
  }

  /** Returns the `mxc://` URI. */
  uploadMedia(bytes: Uint8Array, contentType: string): Promise<string> {
    return this.api.uploadMedia(bytes, contentType);
  }

  /** Returns the room ID. */
  async createRoom(config: JsonObject = {}): Promise<string> {
    const response = await this.api.post<{ room_id: string }>(
      clientPath`/createRoom`,
      { preset: "private_chat", ...config }
    );
    return response.room_id;
  }

  /** Lists the room under `contactUserId` in the user's `m.direct` account data. */
  async addDirectRoom(contactUserId: string, roomId: string): Promise<void> {
    const path = clientPath`/user/${this.userId}/account_data/m.direct`;
    const roomIdsByUser = await this.api
      .get<Record<string, string[]>>(path)
      .catch((error: unknown) => {
        if (error instanceof ApiError && error.status === 404) return undefined;
        throw error;
      });
    await this.api.put(path, {
      ...roomIdsByUser,
      [contactUserId]: [...(roomIdsByUser?.[contactUserId] ?? []), roomId]
    });
  }

  /** Once this resolves, `listener` receives every later sync response until the homeserver closes. */
  async observeSync(listener: (response: SyncResponse) => void): Promise<void> {
    const initialResponse = await this.api.get<SyncResponse>(clientPath`/sync`);
    void this.runSyncLoop(initialResponse.next_batch, listener);
  }

  /** Like `observeSync`, for the timeline events of the user's joined rooms. */
  observeEvents(listener: RoomEventListener): Promise<void> {
    return this.observeSync(response => {
      for (const [roomId, room] of Object.entries(response.rooms?.join ?? {})) {
        room.timeline.events.forEach(event =>
          listener({ ...event, room_id: roomId })
        );
      }
    });
  }

  private async runSyncLoop(
    initialToken: string,
    listener: (response: SyncResponse) => void
  ): Promise<void> {
    let since = initialToken;
    while (!this.closeSignal.aborted) {
      const response = await this.pollSync(since);
      if (!response) continue;
      since = response.next_batch;
      listener(response);
    }
  }

  /** Returns undefined if the connection fails, as it does while Synapse restarts or closes. */
  private async pollSync(since: string): Promise<SyncResponse | undefined> {
    try {
      return await this.api.get<SyncResponse>(clientPath`/sync`, {
        since,
        timeout: LONG_POLL_TIMEOUT_MS,
        filter: OBSERVER_FILTER
      });
    } catch (error) {
      if (error instanceof ApiError) throw error;
      await sleep(RECONNECT_DELAY_MS, undefined, { ref: false });
      return undefined;
    }
  }
}
