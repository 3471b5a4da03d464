export type MessageWarning =
  /** The room key came from a user other than the sender. */
  | "senderMismatch"
  /** The message was sent as plaintext after the room became encrypted. */
  | "unencrypted";

/**
 * The `MessageWarning` of a row of `messages`, or NULL. A portal's own bot is
 * exempt: it encrypts for all of its ghosts and sends some notices as plaintext.
 */
export const MESSAGE_WARNING_SQL = `
  CASE
    WHEN EXISTS (
      SELECT 1 FROM sender_keys JOIN rooms ON rooms.roomId = messages.roomId
      WHERE sender_keys.senderKey IN (messages.senderKey, messages.editSenderKey)
        AND sender_keys.userId != messages.sender AND sender_keys.userId IS NOT rooms.botUserId
    ) THEN 'senderMismatch'
    WHEN NOT messages.isEncrypted AND messages.direction != 'system' AND EXISTS (
      SELECT 1 FROM room_state
      WHERE room_state.roomId = messages.roomId AND room_state.type = 'm.room.encryption'
        AND room_state.stateKey = '' AND room_state.ts < messages.ts
    ) THEN 'unencrypted'
  END`;
