export const app = {
  tabs: {
    inbox: "Inbox",
    inboxUnread_one: "Inbox, {{count}} unread chat",
    inboxUnread_other: "Inbox, {{count}} unread chats",
    settings: "Settings"
  },
  emptyDetail: {
    Inbox: {
      title: "Select a chat",
      description: "Pick one from the list, or start a new one."
    },
    Scheduled: {
      title: "Select a message",
      description: "Pick a scheduled message or a reminder to change it."
    },
    Bridges: {
      title: "Select a network",
      description: "Pick one to connect it or to see its logins."
    },
    Settings: {
      title: "Select a setting",
      description: "Pick one from the list to see its options."
    }
  },
  crash: {
    title: "Something went wrong",
    description: "Sheaf couldn't show this screen. Your messages are safe.",
    action: "Try again"
  }
} as const;
