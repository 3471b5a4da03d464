import { signInDevice, startTestDeployment, waitUntil } from "../support";

test("the user's name and avatar are available after an offline start", async () => {
  const deployment = await startTestDeployment();
  const avatarUrl = await deployment.user.uploadMedia(
    Buffer.from("image"),
    "image/png"
  );
  await deployment.user.setProfile({ avatar_url: avatarUrl });
  const device = await signInDevice(deployment);
  await waitUntil(() => expect(device.platform.mediaStore.files.size).toBe(1));
  deployment.homeserver.faults.setReachable(false);

  await device.restartApp();

  const { profile, media } = device.session;
  expect(profile.getValue()).toEqual({ displayName: "Ana", avatarUrl });
  await expect(media.loadAvatar(avatarUrl)).resolves.toEqual(
    expect.any(String)
  );
});
