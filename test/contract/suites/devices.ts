import { clientPath } from "../../homeserver";
import { expectError, type Fixtures } from "../fixtures";
import { buildPasswordAuth } from "../test-client";

export function defineDeviceTests({ createClient }: Fixtures): void {
  async function createTwoDevices() {
    const phone = await createClient();
    const laptop = await phone.signInAgain({
      initial_device_display_name: "Laptop"
    });
    return {
      phone,
      laptop,
      laptopPath: clientPath`/devices/${laptop.deviceId}`
    };
  }

  test("the list has each device with its name", async () => {
    const { phone, laptop } = await createTwoDevices();

    const { devices } = await phone.api.get<{
      devices: { device_id: string; display_name?: string }[];
    }>(clientPath`/devices`);

    expect(
      Object.fromEntries(
        devices.map(device => [device.device_id, device.display_name])
      )
    ).toEqual({ [phone.deviceId]: null, [laptop.deviceId]: "Laptop" });
  });

  test("a device can be renamed", async () => {
    const { phone, laptopPath } = await createTwoDevices();

    await phone.api.put(laptopPath, { display_name: "Work laptop" });

    expect(await phone.api.get(laptopPath)).toMatchObject({
      display_name: "Work laptop"
    });
  });

  test("deleting a device asks for interactive authentication", async () => {
    const { phone, laptopPath } = await createTwoDevices();

    await expect(phone.api.delete(laptopPath)).rejects.toMatchObject({
      status: 401,
      body: {
        session: expect.any(String),
        flows: [{ stages: ["m.login.password"] }]
      }
    });
  });

  test("a wrong password repeats the challenge with an error", async () => {
    const { phone, laptopPath } = await createTwoDevices();
    const auth = buildPasswordAuth({ ...phone.account, password: "wrong" });

    await expectError(
      phone.api.delete(laptopPath, { auth }),
      401,
      "M_FORBIDDEN",
      { flows: [{ stages: ["m.login.password"] }] }
    );
  });

  test("deleting a device revokes its token", async () => {
    const { phone, laptop, laptopPath } = await createTwoDevices();

    await phone.api.delete(laptopPath, {
      auth: buildPasswordAuth(phone.account)
    });

    await expectError(laptop.sync(), 401, "M_UNKNOWN_TOKEN", {
      soft_logout: false
    });
  });

  test("delete_devices removes the listed devices", async () => {
    const { phone, laptop, laptopPath } = await createTwoDevices();

    await phone.api.post(clientPath`/delete_devices`, {
      devices: [laptop.deviceId],
      auth: buildPasswordAuth(phone.account)
    });

    await expectError(phone.api.get(laptopPath), 404, "M_NOT_FOUND");
  });
}
