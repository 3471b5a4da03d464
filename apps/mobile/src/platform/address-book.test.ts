import { unlink } from "@dr.pogodin/react-native-fs";
import Contacts from "react-native-contacts";
import { addressBook } from "./address-book";

jest.mock("react-native-contacts", () => ({
  checkPermission: jest.fn(),
  getAll: jest.fn()
}));
jest.mock("@dr.pogodin/react-native-fs", () => ({
  readDir: async () =>
    ["rncontacts_1.png", "media"].map(name => ({
      name,
      path: `/Caches/${name}`
    })),
  unlink: jest.fn()
}));

function provideContact(fields: object, permission = "authorized") {
  jest.mocked(Contacts.checkPermission).mockResolvedValue(permission);
  jest.mocked(Contacts.getAll).mockResolvedValue([
    {
      recordID: "1",
      phoneNumbers: [{ label: "mobile", number: "0155 50000001" }],
      ...fields
    }
  ]);
}

test("converts an Android contact", async () => {
  provideContact({
    displayName: "Ana Keller",
    hasThumbnail: true,
    thumbnailPath: "content://contacts/1/photo"
  });

  expect(await addressBook.readContacts()).toEqual([
    {
      contactId: "1",
      name: "Ana Keller",
      phoneNumbers: ["0155 50000001"],
      photoUri: "content://contacts/1/photo"
    }
  ]);
});

test("converts an iOS contact under limited access", async () => {
  provideContact(
    {
      givenName: "Ana",
      familyName: "Keller",
      hasThumbnail: true,
      thumbnailPath: "/Caches/rncontacts_1.png"
    },
    "limited"
  );

  expect(await addressBook.readContacts()).toMatchObject([
    { name: "Ana Keller", photoUri: "file:///Caches/rncontacts_1.png" }
  ]);
});

test.each(["denied", "undefined"])(
  "reads nothing while the permission is %s",
  async permission => {
    provideContact({ displayName: "Ana Keller" }, permission);

    expect(await addressBook.readContacts()).toBeNull();
  }
);

test("deletes only the library's photo files", async () => {
  await addressBook.deleteCachedPhotos();

  expect(jest.mocked(unlink).mock.calls).toEqual([
    ["/Caches/rncontacts_1.png"]
  ]);
});
