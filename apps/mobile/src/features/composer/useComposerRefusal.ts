import {
  countCharacters,
  findLimitRefusal,
  type SendRefusal
} from "@sheaf/core/messages";
import { useCurrentMessage } from "../thread/useCurrentMessage";
import {
  useActionRefusalFinder,
  useRoomFeatures
} from "../thread/useRoomFeatures";
import type { ComposerTarget } from "./destination";

/** Why the network of `roomId` would not take what the composer holds, or null. */
export function useComposerRefusal(
  roomId: string,
  target: ComposerTarget | null,
  text: string
): SendRefusal | null {
  const { maxTextLength } = useRoomFeatures(roomId);
  const findRefusal = useActionRefusalFinder(roomId);
  const currentMessage = useCurrentMessage(target?.message);
  return (
    (target && findRefusal(target.action, currentMessage ?? target.message)) ??
    findLimitRefusal("textTooLong", countCharacters(text.trim()), maxTextLength)
  );
}
