export const inbox = {
  title: "Inbox",
  updating: "Updating…",
  draftPrefix: "Draft:",
  senderPrefix: "{{senderName}}:",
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
