import type { Homeserver } from "@sheaf/core/session";
import { useQuery } from "@tanstack/react-query";
import { useAppServices } from "../../app/hooks";

/** `homeserver` with the login methods that it offers now, since a move to SSO often ends every session. */
export function useCurrentLoginMethods(homeserver: Homeserver): Homeserver {
  const { sessionManager } = useAppServices();
  const { data } = useQuery({
    queryKey: ["loginMethods", homeserver.baseUrl],
    // The user confirmed an http:// address before the first sign-in.
    queryFn: () =>
      sessionManager.discoverHomeserver(homeserver.baseUrl, {
        allowPlainHttp: true
      })
  });
  const { supportsPassword, supportsSso } = data ?? homeserver;
  return { ...homeserver, supportsPassword, supportsSso };
}
