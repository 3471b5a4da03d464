import { unlink } from "@dr.pogodin/react-native-fs";
import Contacts from "react-native-contacts";
import { check, type PermissionStatus } from "react-native-permissions";
import { addressBook } from "./address-book";

jest.mock("react-native-contacts", () => ({ getAll: jest.fn() }));
jest.mock("react-native-permissions", () =>
  jest.requireActual("react-native-permissions/mock")
);
jest.mock("@dr.pogodin/react-native-fs", () => ({
  readDir: async () =>
    ["rncontacts_1.png", "media"].map(name => ({
      name,
      path: `/Caches/${name}`
    })),
  unlink: jest.fn()
}));

function provideContact(fields: object, status: PermissionStatus = "granted") {
  jest.mocked(check).mockResolvedValue(status);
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

test.each(["denied", "blocked"] as const)(
  "reads nothing while the permission is %s",
  async status => {
    provideContact({ displayName: "Ana Keller" }, status);

    expect(await addressBook.readContacts()).toBeNull();
  }
);

test("deletes only the library's photo files", async () => {
  await addressBook.deleteCachedPhotos();

  expect(jest.mocked(unlink).mock.calls).toEqual([
    ["/Caches/rncontacts_1.png"]
  ]);
});
