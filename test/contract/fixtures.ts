import { randomUUID } from "node:crypto";
import type { Deployment, RoomMember } from "../bridges";
import {
  ApiClient,
  type ClientEvent,
  type JsonObject,
  type TestHomeserver
} from "../homeserver";
import { signIn } from "./test-client";

/** The tests share one homeserver, so each creates its own users and rooms. */
export function createFixtures(
  getDeployment: () => Deployment<TestHomeserver>
) {
  async function createClient(displayName = "Ana") {
    const { homeserver } = getDeployment();
    const account = {
      username: `user-${randomUUID()}`,
      password: randomUUID(),
      displayName
    };
    await homeserver.registerUser(account);
    return signIn(homeserver.baseUrl, account);
  }

  /** A room that Ana created and Ben joined. */
  async function createSharedRoom(config?: JsonObject) {
    const [ana, ben] = await Promise.all([
      createClient("Ana"),
      createClient("Ben")
    ]);
    const anaInRoom = await ana.createRoom(config);
    const benInRoom = await anaInRoom.addMember(ben);
    return { ana, ben, anaInRoom, benInRoom, roomId: anaInRoom.roomId };
  }

  function createApi(accessToken?: string) {
    return new ApiClient({
      baseUrl: getDeployment().homeserver.baseUrl,
      accessToken
    });
  }

  return { getDeployment, createClient, createSharedRoom, createApi };
}

export type Fixtures = ReturnType<typeof createFixtures>;

export async function sendTexts(
  member: RoomMember,
  texts: string[]
): Promise<void> {
  for (const text of texts) await member.sendText(text);
}

export function getBodies(events: ClientEvent[]): unknown[] {
  return events
    .filter(({ type }) => type === "m.room.message")
    .map(({ content }) => content.body);
}

export function getMemberIds(events: ClientEvent[] = []): Set<unknown> {
  return new Set(
    events
      .filter(({ type }) => type === "m.room.member")
      .map(event => event.state_key)
  );
}

export function expectError(
  request: Promise<unknown>,
  status: number,
  errcode: string,
  extraFields: JsonObject = {}
): Promise<void> {
  return expect(request).rejects.toMatchObject({
    status,
    body: { errcode, ...extraFields }
  });
}
