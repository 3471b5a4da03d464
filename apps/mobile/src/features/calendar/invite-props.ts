import type { Invite } from "@sheaf/core/calendar";
import type { Message } from "@sheaf/core/messages";

export interface InviteProps {
  message: Message & { eventId: string };
  invite: Invite;
  nowTs: number;
}
