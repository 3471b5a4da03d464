import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import {
  useForegroundEffect,
  usePlatform,
  useSession
} from "../../../app/hooks";

const SETTING_KEY = "addressBook";
const QUERY_KEY = ["settings", SETTING_KEY];

/** The mutation resolves with whether the address book is in use, which it is not without the permission. */
export function useAddressBook() {
  const { addressBook, permissions, settingsStore } = usePlatform();
  const { contacts } = useSession();
  const queryClient = useQueryClient();
  const readSetting = () => settingsStore.getString(SETTING_KEY) === "on";
  const { data: isEnabled } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readSetting,
    initialData: readSetting
  });

  const mutation = useMutation({
    // Serializes the calls, so that a slow refresh cannot restore what "disable" has deleted.
    scope: { id: SETTING_KEY },
    mutationFn: async (action: "enable" | "disable" | "refresh") => {
      if (action === "refresh" && !readSetting()) return false;
      if (action === "enable") await permissions.requestPermission("contacts");
      const deviceContacts =
        action === "disable" ? null : await addressBook.readContacts();
      await contacts.replaceAddressBook(deviceContacts ?? []);
      settingsStore.setString(SETTING_KEY, deviceContacts ? "on" : "off");
      if (!deviceContacts) await addressBook.deleteCachedPhotos();
      return deviceContacts !== null;
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY })
  });
  return { isEnabled, mutation };
}

/** Reads an enabled address book again at launch and on each return to the foreground. */
export function useAddressBookRefresh(): void {
  const { isEnabled, mutation } = useAddressBook();
  function refreshAddressBook() {
    if (isEnabled) mutation.mutate("refresh");
  }
  const refreshFromEffect = useEffectEvent(refreshAddressBook);
  useEffect(() => refreshFromEffect(), []);
  useForegroundEffect(refreshAddressBook);
}
