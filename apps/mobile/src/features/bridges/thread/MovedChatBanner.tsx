import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { Banner, BannerSlot } from "../../../components/ui";
import { useJoinAndOpen } from "../invites/useInvites";

/** Leads from a room that has been replaced to its successor. Renders nothing in any other room. */
export function MovedChatBanner({ roomId }: { roomId: string }) {
  const { invites } = useSession();
  const { data: replacementRoomId } = useQuery({
    queryKey: ["invites", "replacement", roomId],
    queryFn: () => invites.getReplacementRoomId(roomId)
  });
  return replacementRoomId ? (
    <ReplacementBanner roomId={replacementRoomId} />
  ) : null;
}

function ReplacementBanner({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const openMutation = useJoinAndOpen(roomId);
  return (
    <BannerSlot>
      <Banner
        tone="info"
        icon="arrow-redo-outline"
        message={t("bridges.moved.message")}
        action={{
          label: t("bridges.moved.action"),
          onPress: () => openMutation.mutate()
        }}
      />
    </BannerSlot>
  );
}
