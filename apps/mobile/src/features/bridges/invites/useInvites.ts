import { useNavigation } from "@react-navigation/native";
import { JoinRefusedError } from "@sheaf/core/invites";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { useSnackbar } from "../../../components/ui";

export function useInvites() {
  const { invites } = useSession();
  return useQuery({
    queryKey: ["invites", "overview"],
    queryFn: () => invites.getOverview()
  });
}

/** Joins a room ahead of the queue, and opens it unless the user has left the screen meanwhile. */
export function useJoinAndOpen(roomId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invites } = useSession();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: () => invites.joinRoom(roomId),
    onSuccess: () => {
      if (navigation.isFocused())
        navigation.navigate("Thread", { threadId: roomId });
    },
    onError: error =>
      showSnackbar({
        message: t(
          error instanceof JoinRefusedError
            ? "invites.refused"
            : "invites.delayed"
        )
      })
  });
}
