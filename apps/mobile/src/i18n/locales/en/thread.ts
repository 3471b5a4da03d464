export const thread = {
  untitled: "Empty chat",
  noMessages: "No messages yet",
  unreadCount: "{{count}} unread",
  jumpToLatest: "Jump to latest",
  offline: "You're offline. Messages will send when you reconnect.",
  ownSenderName: "You",
  networkAndTime: "{{network}} · {{time}}",
  history: {
    loading: "Loading earlier messages…",
    offline: "Earlier messages load when you're online",
    failed: "Couldn't load earlier messages · Retry"
  },
  kinds: {
    image: "Photo",
    video: "Video",
    audio: "Audio",
    voice: "Voice message",
    file: "File",
    sticker: "Sticker",
    location: "Location",
    poll: "Poll",
    undecrypted: "Waiting for keys",
    deleted: "Message deleted",
    unsupported: "Unsupported message"
  },
  kindWithDetail: "{{label}}: {{detail}}",
  emote: "{{senderName}} {{body}}",
  sendStates: {
    queued: "Queued",
    sending: "Sending",
    sent: "Sent",
    failed: "Not sent",
    undelivered: "Not delivered"
  },
  failedMessage: {
    retry: "Not sent · Retry",
    discard: "Delete unsent message",
    discardTitle: "Delete this message?",
    discardDescription:
      "Sheaf will stop trying to send it and remove it from this device.",
    discardConfirm: "Delete",
    discardFailed: "Couldn't delete the message"
  },
  error: {
    title: "Couldn't load this chat",
    description: "Your messages are safe. Try again in a moment."
  },
  missing: {
    title: "This chat no longer exists",
    description: "You left it, or it was removed from your server.",
    action: "Back to inbox"
  }
} as const;
