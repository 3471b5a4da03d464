export const inbox = {
  title: "Inbox",
  updating: "Updating…",
  draftPrefix: "Draft:",
  senderPrefix: "{{senderName}}:",
  flags: { pinned: "Pinned", muted: "Muted", markedUnread: "Marked unread" },
  filters: {
    all: "All",
    unread: "Unread",
    groups: "Groups",
    noUnread: "You're all caught up",
    noMatch: "No chats match this filter",
    clear: "Show all chats"
  },
  showActions: "Chat options",
  actions: {
    markRead: "Mark as read",
    markUnread: "Mark as unread",
    pin: "Pin to top",
    unpin: "Unpin",
    mute: "Mute notifications",
    unmute: "Unmute",
    archive: "Archive",
    unarchive: "Move to inbox"
  },
  swipeActions: {
    markRead: "Read",
    markUnread: "Unread",
    pin: "Pin",
    unpin: "Unpin",
    mute: "Mute",
    unmute: "Unmute",
    archive: "Archive",
    unarchive: "Unarchive"
  },
  linkNotFound: "That chat isn't in your inbox",
  actionFailed: "Couldn't change this chat. Try again.",
  archived: {
    title: "Archived",
    label_one: "Archived, {{count}} chat",
    label_other: "Archived, {{count}} chats",
    confirmation: "Chat archived",
    undo: "Undo",
    allArchived: "All your chats are archived",
    empty: {
      title: "No archived chats",
      description: "Swipe left on a chat to archive it."
    }
  },
  empty: {
    title: "No chats yet — connect a network.",
    description:
      "Log in to a bridge on your server, and its chats will appear here.",
    action: "Connect a network"
  },
  notSynced: {
    title: "Waiting for your server",
    description: "Your chats will appear as soon as Sheaf can sync."
  },
  error: {
    title: "Couldn't load your chats",
    description: "Your messages are safe. Try again in a moment."
  }
} as const;
