import { createNodeCryptoRuntime } from "./node-crypto-runtime";
import { createTemporaryDirectory } from "./temporary-directory";
import { BOB, openDevicePair } from "./test-device";

// The .tsx extension selects React Native's Jest preset, which compiles the store with the phone's Babel preset.
test("two devices exchange a message under React Native's Jest preset", async () => {
  const [alice, bob] = await openDevicePair(
    createNodeCryptoRuntime(createTemporaryDirectory())
  );

  const event = await alice.encryptMessage(BOB.userId, "Grüße 🍝");
  await bob.receiveSync();

  expect(await bob.decryptMessage(event)).toBe("Grüße 🍝");
});
