export const invites = {
  requests: {
    title: "Requests",
    label: "Requests, {{count}}",
    wantsToChat: "{{inviterId}} wants to chat",
    invitedBy: "Invited by {{inviterId}}",
    unnamedGroup: "Group chat",
    accept: "Accept",
    decline: "Decline",
    declineFailed: "Couldn't decline. Try again.",
    emptyTitle: "No requests",
    emptyDescription: "Invites from people on Matrix wait here for your answer."
  },
  joining: {
    title: "Joining chats",
    progress_one: "Joining {{count}} chat",
    progress_other: "Joining {{position}} of {{count}} chats",
    description:
      "Your server limits how fast chats can be joined. Tap one to open it next.",
    unnamedChat: "{{network}} chat",
    emptyTitle: "All chats are joined",
    emptyDescription: "You'll find them in your inbox."
  },
  refused: "This invite is no longer valid",
  delayed: "Not joined yet. Sheaf keeps trying.",
  loadFailed: "Couldn't load your invites"
} as const;
