import {
  CachesDirectoryPath,
  readDir,
  unlink
} from "@dr.pogodin/react-native-fs";
import type { AddressBookContact } from "@sheaf/core/contacts";
import Contacts from "react-native-contacts";
import { hasPermission } from "./permissions";

type DeviceContact = Awaited<ReturnType<typeof Contacts.getAll>>[number];

/** On iOS the library copies each photo to a file with this prefix. */
const PHOTO_FILE_PREFIX = "rncontacts_";

export interface AddressBook {
  /** Null without the `contacts` permission, which this never requests. */
  readContacts(): Promise<AddressBookContact[] | null>;
  deleteCachedPhotos(): Promise<void>;
}

/** Android reports a `content://` URI, and iOS a file path. */
function getPhotoUri({
  hasThumbnail,
  thumbnailPath
}: DeviceContact): string | null {
  if (!hasThumbnail || !thumbnailPath) return null;
  return thumbnailPath.startsWith("/")
    ? `file://${thumbnailPath}`
    : thumbnailPath;
}

function convertContact(contact: DeviceContact): AddressBookContact {
  // Only Android reports `displayName`.
  const fullName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(" ");
  return {
    contactId: contact.recordID,
    name: contact.displayName || fullName || contact.company || "",
    phoneNumbers: contact.phoneNumbers.map(({ number }) => number),
    photoUri: getPhotoUri(contact)
  };
}

export const addressBook: AddressBook = {
  async readContacts() {
    // On Android, reading without the permission throws on a native thread.
    // From iOS 18, `Contacts.checkPermission` never settles for limited or unrequested access.
    if (!(await hasPermission("contacts"))) return null;
    return (await Contacts.getAll()).map(convertContact);
  },
  async deleteCachedPhotos() {
    for (const { name, path } of await readDir(CachesDirectoryPath)) {
      if (name.startsWith(PHOTO_FILE_PREFIX)) await unlink(path);
    }
  }
};
