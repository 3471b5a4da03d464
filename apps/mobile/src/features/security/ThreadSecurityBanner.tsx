import type { Thread } from "@sheaf/core/threads";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import {
  Banner,
  BannerSlot,
  useSnackbar,
  type BannerProps
} from "../../components/ui";
import { useUnverifiedBanner } from "./useUnverifiedBanner";

function useIdentityChangeBanner(threadId: string): BannerProps | null {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { trust } = useSession().security;
  const query = useQuery({
    queryKey: ["security", "changedIdentities", threadId],
    queryFn: () => trust.listChangedIdentities(threadId)
  });
  const acceptMutation = useMutation({
    mutationFn: (userId: string) => trust.acceptIdentity(userId),
    onError: () => showSnackbar({ message: t("security.thread.acceptFailed") })
  });
  const identity = query.data?.[0];
  if (!identity) return null;
  return {
    tone: "warning",
    icon: "warning-outline",
    message: t("security.thread.identityChanged", {
      name: identity.displayName
    }),
    action: {
      label: t("security.thread.acceptIdentity"),
      onPress: () => acceptMutation.mutate(identity.userId)
    }
  };
}

/** In a thread with an encrypted room: a member's changed identity, or else that this device is unverified. */
export function ThreadSecurityBanner({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const identityBanner = useIdentityChangeBanner(thread.id);
  const unverifiedBanner = useUnverifiedBanner();
  const banner =
    identityBanner ??
    (unverifiedBanner && {
      ...unverifiedBanner,
      message: t("security.thread.unverified")
    });
  if (!banner || !thread.rooms.some(room => room.encrypted)) return null;
  return (
    <BannerSlot>
      <Banner {...banner} />
    </BannerSlot>
  );
}
