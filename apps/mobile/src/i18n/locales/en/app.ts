export const app = {
  tabs: {
    inbox: "Inbox",
    inboxUnread_one: "Inbox, {{count}} unread chat",
    inboxUnread_other: "Inbox, {{count}} unread chats",
    settings: "Settings"
  },
  crash: {
    title: "Something went wrong",
    description: "Sheaf couldn't show this screen. Your messages are safe.",
    action: "Try again"
  }
} as const;
