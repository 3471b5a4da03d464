import { errorResponses } from "../homeserver";
import { MIRA, signInDevice, startTestDeployment } from "../support";
import { waitForSetupStatuses } from "../support/bridge-actions";

const BOT_ID = "@telegrambot:example.org";

test("nothing is known about a bridge without rooms", async () => {
  const device = await signInDevice(await startTestDeployment());
  await device.session.bridges.discoverBridges();

  const findings = await device.session.bridges.getSetupFindings(BOT_ID);

  expect(findings.map(finding => finding.status)).toEqual(
    Array(5).fill("unknown")
  );
});

test("the default configuration has every setting off", async () => {
  const deployment = await startTestDeployment();
  await deployment.bridges.telegram.createDirectChat(MIRA, {
    acceptInvite: false
  });
  await deployment.bridges.telegram.getManagementRoom();
  deployment.homeserver.faults.respond(
    { path: "/join/" },
    errorResponses.rateLimited(10)
  );

  const device = await signInDevice(deployment);

  await waitForSetupStatuses(device, BOT_ID, {
    doublePuppeting: "off",
    phoneNumbers: "off",
    encryption: "off",
    deliveryStatus: "off",
    joinRate: "off"
  });
});

test("double puppeting and numbers in profiles are recognized", async () => {
  const deployment = await startTestDeployment({
    doublePuppeting: true,
    phoneNumbersInProfiles: true
  });
  await deployment.bridges.telegram.createDirectChat(MIRA);

  const device = await signInDevice(deployment);

  await waitForSetupStatuses(device, BOT_ID, {
    doublePuppeting: "on",
    phoneNumbers: "on"
  });
});

test("a network without phone numbers has no finding about them", async () => {
  const deployment = await startTestDeployment();
  const { mattermost } = deployment.bridges;
  await mattermost.createDirectChat(MIRA);
  const device = await signInDevice(deployment);

  const findings = await device.session.bridges.getSetupFindings(
    mattermost.bot.userId
  );

  expect(findings.map(finding => finding.topic)).not.toContain("phoneNumbers");
});
