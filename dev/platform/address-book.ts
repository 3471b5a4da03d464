import type { AddressBook } from "@sheaf/mobile/src/platform/address-book";
import { addressBookEntries } from "../demo/data/address-book";

function createPhotoUri(shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${shapes}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const addressBook: AddressBook = {
  readContacts: async () =>
    addressBookEntries.map(({ name, phoneNumbers, avatar }, index) => ({
      contactId: String(index),
      name,
      phoneNumbers,
      photoUri: avatar ? createPhotoUri(avatar) : null
    })),
  // The photos are data URIs, so none is cached.
  deleteCachedPhotos: async () => {}
};
