import { RoomMember } from "../bridges";
import {
  ApiClient,
  clientPath,
  type Account,
  type ClientEvent,
  type JoinedRoom,
  type JsonObject,
  type SyncResponse
} from "../homeserver";

const LONG_POLL_TIMEOUT_MS = 30_000;

interface LoginResponse {
  user_id: string;
  device_id: string;
  access_token: string;
}

export function buildPasswordAuth({ username, password }: Account): JsonObject {
  return {
    type: "m.login.password",
    identifier: { type: "m.id.user", user: username },
    password
  };
}

/** One signed-in device, which remembers its sync token. */
export class TestClient {
  readonly userId: string;
  readonly deviceId: string;
  readonly api: ApiClient;
  syncToken?: string;

  constructor(
    private readonly baseUrl: string,
    readonly account: Account,
    login: LoginResponse
  ) {
    this.userId = login.user_id;
    this.deviceId = login.device_id;
    this.api = new ApiClient({ baseUrl, accessToken: login.access_token });
  }

  signInAgain(extraFields?: JsonObject): Promise<TestClient> {
    return signIn(this.baseUrl, this.account, extraFields);
  }

  async createRoom(config: JsonObject = {}): Promise<RoomMember> {
    const response = await this.api.post<{ room_id: string }>(
      clientPath`/createRoom`,
      config
    );
    return new RoomMember(this, response.room_id);
  }

  getEvent(roomId: string, eventId: string): Promise<ClientEvent> {
    return this.api.get(clientPath`/rooms/${roomId}/event/${eventId}`);
  }

  /** The first call is an initial sync, and each later one is incremental. */
  async sync(
    roomFilter: JsonObject = {},
    timeoutMs = 0
  ): Promise<SyncResponse> {
    const response = await this.api.get<SyncResponse>(clientPath`/sync`, {
      since: this.syncToken,
      timeout: timeoutMs,
      filter: JSON.stringify({ room: roomFilter })
    });
    this.syncToken = response.next_batch;
    return response;
  }

  /** Long-polls until `select` returns a value. */
  async syncUntil<Value>(
    select: (response: SyncResponse) => Value | undefined,
    roomFilter?: JsonObject
  ): Promise<Value> {
    for (;;) {
      const value = select(await this.sync(roomFilter, LONG_POLL_TIMEOUT_MS));
      if (value !== undefined) return value;
    }
  }

  syncRoom(roomId: string, roomFilter?: JsonObject): Promise<JoinedRoom> {
    return this.syncUntil(
      response => response.rooms?.join?.[roomId],
      roomFilter
    );
  }
}

export async function signIn(
  baseUrl: string,
  account: Account,
  extraFields: JsonObject = {}
): Promise<TestClient> {
  const login = await new ApiClient({ baseUrl }).post<LoginResponse>(
    clientPath`/login`,
    { ...buildPasswordAuth(account), ...extraFields }
  );
  return new TestClient(baseUrl, account, login);
}
