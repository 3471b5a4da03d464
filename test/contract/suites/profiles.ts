import { clientPath } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";

export function defineProfileTests({
  createApi,
  createClient,
  createSharedRoom,
  getDeployment
}: Fixtures): void {
  test("a profile has its extra fields and needs no token", async () => {
    const ana = await createClient("Ana");
    const extraField = { "org.example.identifiers": ["tel:+4915550000001"] };

    await ana.api.put(
      clientPath`/profile/${ana.userId}/org.example.identifiers`,
      extraField
    );

    expect(await createApi().get(clientPath`/profile/${ana.userId}`)).toEqual({
      displayname: "Ana",
      ...extraField
    });
  });

  test("an unknown user's profile is a 404 with a generic error code", async () => {
    const userId = `@unknown:${getDeployment().homeserver.serverName}`;

    await expectError(
      createApi().get(clientPath`/profile/${userId}`),
      404,
      "M_UNKNOWN"
    );
  });

  test("a new display name reaches the user's rooms", async () => {
    const { ana, ben, roomId } = await createSharedRoom();
    await ana.sync();

    await ben.api.put(clientPath`/profile/${ben.userId}/displayname`, {
      displayname: "Benjamin"
    });

    expect((await ana.syncRoom(roomId)).timeline.events).toMatchObject([
      {
        state_key: ben.userId,
        content: { membership: "join", displayname: "Benjamin" }
      }
    ]);
  });
}
