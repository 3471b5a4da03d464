import type { InboxThread } from "@sheaf/core/threads";
import { Avatar } from "./ui";

interface ThreadAvatarProps {
  thread: Pick<InboxThread, "id" | "kind" | "title" | "avatarUrl" | "photoUri">;
  size: number;
}

export function ThreadAvatar({ thread, size }: ThreadAvatarProps) {
  return (
    <Avatar
      name={thread.title}
      colorKey={thread.id}
      mxcUrl={thread.avatarUrl}
      photoUri={thread.photoUri}
      size={size}
      isGroup={thread.kind === "group"}
    />
  );
}
