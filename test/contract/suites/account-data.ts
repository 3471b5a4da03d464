import { clientPath } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";

const settings = { type: "org.example.settings", content: { isPinned: true } };

export function defineAccountDataTests({
  createClient,
  createSharedRoom
}: Fixtures): void {
  test("global account data arrives in the next sync", async () => {
    const ana = await createClient();
    await ana.sync();

    await ana.api.put(
      clientPath`/user/${ana.userId}/account_data/${settings.type}`,
      settings.content
    );

    expect(
      await ana.syncUntil(response => response.account_data?.events)
    ).toEqual([settings]);
  });

  test("room account data arrives in its room", async () => {
    const { ana, roomId } = await createSharedRoom();
    await ana.sync();

    await ana.api.put(
      clientPath`/user/${ana.userId}/rooms/${roomId}/account_data/${settings.type}`,
      settings.content
    );

    expect((await ana.syncRoom(roomId)).account_data.events).toEqual([
      settings
    ]);
  });

  test("a write replaces the whole content", async () => {
    const ana = await createClient();
    const path = clientPath`/user/${ana.userId}/account_data/${settings.type}`;
    await ana.api.put(path, settings.content);

    await ana.api.put(path, { isMuted: true });

    expect(await ana.api.get(path)).toEqual({ isMuted: true });
  });

  test("absent account data is not found", async () => {
    const ana = await createClient();

    await expectError(
      ana.api.get(clientPath`/user/${ana.userId}/account_data/m.direct`),
      404,
      "M_NOT_FOUND"
    );
  });

  test("another user's account data is forbidden", async () => {
    const [ana, ben] = await Promise.all([createClient(), createClient()]);

    await expectError(
      ana.api.get(clientPath`/user/${ben.userId}/account_data/m.direct`),
      403,
      "M_FORBIDDEN"
    );
  });

  test("tags are added to and removed from one m.tag event", async () => {
    const { ana, roomId } = await createSharedRoom();
    const tagsPath = clientPath`/user/${ana.userId}/rooms/${roomId}/tags`;
    await ana.api.put(`${tagsPath}/m.favourite`, { order: 0.5 });
    await ana.api.put(`${tagsPath}/m.lowpriority`);

    await ana.api.delete(`${tagsPath}/m.lowpriority`);

    const content = { tags: { "m.favourite": { order: 0.5 } } };
    expect(await ana.api.get(tagsPath)).toEqual(content);
    expect((await ana.syncRoom(roomId)).account_data.events).toEqual([
      { type: "m.tag", content }
    ]);
  });
}
