import type { BridgeReference } from "@sheaf/core/contacts";
import { useQuery } from "@tanstack/react-query";
import { useSession } from "../../../app/hooks";

export function usePhoneBridges(): BridgeReference[] {
  const { newChats } = useSession();
  const { data: bridges = [] } = useQuery({
    queryKey: ["bridges", "phoneBridges"],
    queryFn: () => newChats.listPhoneBridges()
  });
  return bridges;
}
