import type { DirectPortal } from "../bridges";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  type TestDevice
} from "../support";

const SISTER = {
  contactId: "1",
  name: "Little Sister",
  phoneNumbers: ["0155 5000 0001", "+49 (155) 50000002"],
  photoUri: "content://contacts/1/photo"
};

let device: TestDevice;
let chat: DirectPortal;

beforeEach(async () => {
  const deployment = await startTestDeployment();
  chat = await deployment.bridges.signal.createDirectChat(MIRA);
  await deployment.bridges.whatsapp.createDirectChat({
    name: "Studio",
    phoneNumber: "+4915550000002"
  });
  device = await signInDevice(deployment);
  await device.session.contacts.replaceAddressBook([SISTER]);
});

test("a contact gives its name and photo to the chat with its number", async () => {
  expect(await device.getThread(chat.roomId)).toMatchObject({
    title: SISTER.name,
    photoUri: SISTER.photoUri
  });
});

test("two numbers of one contact are suggested, not merged", async () => {
  expect(await device.session.contacts.getSuggestions()).toMatchObject({
    suggestions: [{ reason: "addressBook" }]
  });
});

test("a number that is saved under two names names no one", async () => {
  await device.session.contacts.replaceAddressBook([
    SISTER,
    { ...SISTER, contactId: "2", name: "Her Partner" }
  ]);

  expect((await device.getThread(chat.roomId)).title).toBe("Mira");
});

test("removing the address book removes its names, photos and suggestions", async () => {
  await device.session.contacts.replaceAddressBook([]);

  expect(await device.getThread(chat.roomId)).toMatchObject({
    title: "Mira",
    photoUri: null
  });
  expect((await device.session.contacts.getSuggestions()).totalCount).toBe(0);
});
