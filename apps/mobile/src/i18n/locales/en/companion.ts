export const companion = {
  quickReplies: {
    ok: "OK",
    onMyWay: "On my way",
    busy: "Can't talk now",
    thumbsUp: "👍"
  },
  snippetWithSender: "{{senderName}}: {{text}}",
  hiddenSnippet_zero: "No new messages",
  hiddenSnippet_one: "New message",
  hiddenSnippet_other: "New messages",
  widget: {
    title: "Unread",
    titleWithCount: "Unread · {{total}}",
    unit_one: "unread chat",
    unit_other: "unread chats",
    overflow: "+{{total}} more",
    updated: "Updated {{time}}",
    loading: "Loading your chats",
    empty: "All caught up",
    signedOut: "Sign in to see your chats",
    error: "Open the app to refresh",
    summaryLabel_one: "{{count}} unread chat",
    summaryLabel_other: "{{count}} unread chats",
    rowLabel: "{{title}}, {{network}}, {{unreadCount}} unread, {{snippet}}"
  }
} as const;
