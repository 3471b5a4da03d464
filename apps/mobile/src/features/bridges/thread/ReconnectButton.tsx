import type { LoginRequest } from "@sheaf/core/bridge-management";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { Button } from "../../../components/ui";

interface ReconnectButtonProps {
  roomId: string;
  /** Opens Connect network. A sheet's content has no navigation context of its own. */
  onNavigate: (request: LoginRequest) => void;
}

/** Renders nothing unless a login can make the room usable again. */
export function ReconnectButton({ roomId, onNavigate }: ReconnectButtonProps) {
  const { t } = useTranslation();
  const { bridges } = useSession();
  const { data: request } = useQuery({
    queryKey: ["thread", roomId, "reconnectRequest"],
    queryFn: () => bridges.getReconnectRequest(roomId)
  });
  if (!request) return null;
  return (
    <Button
      label={t("bridges.reconnect")}
      compact
      onPress={() => onNavigate(request)}
    />
  );
}
