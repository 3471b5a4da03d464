import {
  DiscoveryError,
  type DiscoveryFailure,
  type Homeserver
} from "@sheaf/core/session";
import { useMutation } from "@tanstack/react-query";
import { useAppServices } from "../../app/hooks";

interface DiscoveryRequest {
  address: string;
  allowPlainHttp: boolean;
}

export function useDiscovery(onDiscovered: (homeserver: Homeserver) => void) {
  const { sessionManager } = useAppServices();
  return useMutation({
    mutationFn: ({ address, allowPlainHttp }: DiscoveryRequest) =>
      sessionManager.discoverHomeserver(address, { allowPlainHttp }),
    onSuccess: onDiscovered
  });
}

export function getDiscoveryFailure(error: Error): DiscoveryFailure {
  return error instanceof DiscoveryError ? error.reason : "connectionFailed";
}
