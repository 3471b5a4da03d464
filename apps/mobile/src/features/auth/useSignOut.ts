import { useMutation } from "@tanstack/react-query";
import { useAppServices } from "../../app/hooks";

/** Wipes the settings and the session. A failed wipe enters the `unavailable` state. */
export function useSignOut() {
  const { platform, sessionManager, appearance } = useAppServices();
  return useMutation({
    mutationFn: () => {
      appearance.setValue("system");
      return Promise.all([
        sessionManager.signOut(),
        platform.addressBook.deleteCachedPhotos()
      ]);
    }
  });
}
