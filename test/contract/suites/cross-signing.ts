import { clientPath, type JsonObject } from "../../homeserver";
import type { Fixtures } from "../fixtures";
import { queryKeys, uploadDeviceKey, uploadIdentity } from "../key-requests";
import { createDeviceKey } from "../signing-key";
import { buildPasswordAuth, type TestClient } from "../test-client";

function uploadSignature(
  { api }: TestClient,
  targetId: string,
  signedKey: JsonObject
) {
  return api.post(clientPath`/keys/signatures/upload`, {
    [String(signedKey.user_id)]: { [targetId]: signedKey }
  });
}

export function defineCrossSigningTests({
  createClient,
  createSharedRoom
}: Fixtures): void {
  test("the first identity needs no interactive authentication", async () => {
    const ana = await createClient();

    const { requestBody } = await uploadIdentity(ana);

    expect(await queryKeys(ana, ana.userId)).toMatchObject({
      master_keys: { [ana.userId]: requestBody.master_key },
      self_signing_keys: { [ana.userId]: requestBody.self_signing_key },
      user_signing_keys: { [ana.userId]: requestBody.user_signing_key }
    });
  });

  test("others do not see the user-signing key", async () => {
    const { ana, ben } = await createSharedRoom();
    await uploadIdentity(ana);

    const response = await queryKeys(ben, ana.userId);

    expect(Object.keys(response.master_keys)).toEqual([ana.userId]);
    expect(response.user_signing_keys).toEqual({});
  });

  test("uploading the same identity again needs no interactive authentication", async () => {
    const ana = await createClient();
    const { requestBody } = await uploadIdentity(ana);

    expect(
      await ana.api.post(clientPath`/keys/device_signing/upload`, requestBody)
    ).toEqual({});
  });

  test("replacing the identity asks for interactive authentication", async () => {
    const ana = await createClient();
    await uploadIdentity(ana);

    await expect(uploadIdentity(ana)).rejects.toMatchObject({
      status: 401,
      body: { flows: [{ stages: ["m.login.password"] }] }
    });
  });

  test("the password allows replacing the identity", async () => {
    const ana = await createClient();
    await uploadIdentity(ana);

    const { masterKey } = await uploadIdentity(
      ana,
      buildPasswordAuth(ana.account)
    );

    expect(
      (await queryKeys(ana, ana.userId)).master_keys[ana.userId]
    ).toMatchObject(masterKey.json);
  });

  test("a device's cross-signature is added to its own signature", async () => {
    const { ana, ben } = await createSharedRoom();
    const deviceKey = await uploadDeviceKey(ana);
    const { selfSigningKey } = await uploadIdentity(ana);

    await uploadSignature(
      ana,
      ana.deviceId,
      selfSigningKey.signJson(deviceKey.json)
    );

    const device = (await queryKeys(ben, ana.userId)).device_keys[ana.userId]?.[
      ana.deviceId
    ];
    expect(device?.signatures).toEqual({
      [ana.userId]: {
        [deviceKey.keyId]: expect.any(String),
        [selfSigningKey.keyId]: expect.any(String)
      }
    });
  });

  test("a signature on another user's identity is visible only to the signer", async () => {
    const { ana, ben } = await createSharedRoom();
    const { userSigningKey } = await uploadIdentity(ana);
    const { masterKey } = await uploadIdentity(ben);
    const signedKey = userSigningKey.signJson(masterKey.json);

    await uploadSignature(ana, masterKey.publicKey, signedKey);

    expect((await queryKeys(ana, ben.userId)).master_keys[ben.userId]).toEqual(
      signedKey
    );
    expect(
      (await queryKeys(ben, ben.userId)).master_keys[ben.userId]
    ).not.toHaveProperty(["signatures", ana.userId]);
  });

  test("a signature on a device without keys is reported as a failure", async () => {
    const ana = await createClient();
    const { selfSigningKey } = await uploadIdentity(ana);

    const { failures } = await uploadSignature(
      ana,
      ana.deviceId,
      selfSigningKey.signJson(createDeviceKey(ana).json)
    );

    expect(failures).toMatchObject({
      [ana.userId]: { [ana.deviceId]: { errcode: "M_NOT_FOUND" } }
    });
  });
}
