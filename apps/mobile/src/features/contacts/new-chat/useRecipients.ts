import type { ChatQuery } from "@sheaf/core/contacts";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useSession, useSyncStatus } from "../../../app/hooks";
import { listPhoneDestinations } from "./destinations";
import { usePhoneBridges } from "./usePhoneBridges";

/** The people matching `query` with whom a chat can be started. There are none while offline. */
export function useRecipients(query: ChatQuery) {
  const { newChats } = useSession();
  const isOffline = useSyncStatus().phase === "offline";
  const { data } = useQuery({
    queryKey: ["contacts", "recipients", query],
    queryFn: () => newChats.searchRecipients(query),
    placeholderData: keepPreviousData,
    gcTime: 0
  });
  const results = isOffline ? undefined : data;
  const includesMatrix = !isOffline && (query.network ?? "matrix") === "matrix";
  // The Google Messages bridge also sends SMS.
  const bridges = usePhoneBridges().filter(
    ({ network }) =>
      (query.network ?? network) === network ||
      (query.network === "sms" && network === "gmessages")
  );

  const typedDestinations = results?.phone
    ? listPhoneDestinations(bridges, results.phone)
    : [];
  if (results?.userId && includesMatrix)
    typedDestinations.push({
      network: "matrix",
      botUserId: null,
      handle: results.userId
    });

  return {
    isOffline,
    bridges,
    typedDestinations,
    contacts: results && bridges.length > 0 ? results.contacts : [],
    isPhoneNumber: Boolean(results?.phone),
    canCreateGroup: includesMatrix && query.text === ""
  };
}
