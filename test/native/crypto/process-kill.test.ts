import { spawnSync } from "node:child_process";
import {
  copyStore,
  decryptAfterRestart,
  deliverRoomKey,
  MESSAGE_BODY,
  prepareRoomKeyDelivery
} from "../../crypto/room-key-delivery";
import { createTemporaryDirectory } from "../../crypto/temporary-directory";

test("SIGKILL at any write position while a room key arrives loses no key", async () => {
  const initialDirectory = createTemporaryDirectory();
  const delivery = await prepareRoomKeyDelivery(initialDirectory);
  let positionCount = 0;
  await deliverRoomKey(
    copyStore(initialDirectory),
    delivery,
    () => positionCount++
  );

  expect(positionCount).toBeGreaterThan(10);
  for (let position = 0; position < positionCount; position++) {
    const directory = copyStore(initialDirectory);
    const { signal } = spawnSync(
      process.execPath,
      [
        "--import=tsx",
        require.resolve("./crashing-device"),
        directory,
        JSON.stringify(delivery),
        String(position)
      ],
      { stdio: "inherit" }
    );

    expect(signal).toBe("SIGKILL");
    expect(await decryptAfterRestart(directory, delivery)).toBe(MESSAGE_BODY);
  }
});
