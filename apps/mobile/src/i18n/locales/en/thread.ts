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
  calendarFile: "Calendar event",
  calendarEvent: "Event: {{title}}",
  emote: "{{senderName}} {{body}}",
  sendStates: {
    queued: "Queued",
    sending: "Sending",
    sent: "Sent",
    read: "Read",
    failed: "Not sent",
    undelivered: "Not delivered"
  },
  edited: "Edited",
  disappeared_one: "A message disappeared",
  disappeared_other: "{{count}} messages disappeared",
  otherPeople: "{{count}} others",
  membership: {
    joined: { singular: "{{names}} joined", plural: "{{names}} joined" },
    left: { singular: "{{names}} left", plural: "{{names}} left" },
    invited: {
      singular: "{{names}} was invited",
      plural: "{{names}} were invited"
    },
    removed: {
      singular: "{{names}} was removed",
      plural: "{{names}} were removed"
    }
  },
  typing: {
    direct: "typing…",
    group_one: "{{names}} is typing…",
    group_other: "{{names}} are typing…"
  },
  quote: {
    label: "in reply to {{name}}",
    notLoaded: "Earlier message",
    notLoadedHint: "Tap to find it",
    seeking: "Finding the message…",
    notFound: "Couldn't find the original message"
  },
  actions: {
    open: "Message actions",
    title: "{{network}} · {{day}} {{time}}",
    react: "React",
    reply: "Reply",
    showOriginal: "Show original",
    copy: "Copy",
    copied: "Copied",
    forward: "Forward",
    remind: "Remind me",
    share: "Share",
    edit: "Edit",
    delete: "Delete"
  },
  deletion: {
    title: "Delete this message?",
    sent: "It will be deleted here and on {{network}}. This can't be undone.",
    unsent: "Sheaf will stop trying to send it and remove it from this device.",
    tooLate: "It's already on its way. Delete it again once it's sent."
  },
  forward: {
    title: "Forward",
    confirmTitle: "Forward to {{name}}?",
    confirm: "Send on {{network}}",
    done: "Forwarded to {{name}} on {{network}}"
  },
  link: {
    open: "Open link",
    confirmTitle: "Open this link?",
    failed: "No app on this device can open the link"
  },
  reactions: {
    title: "Reactions",
    label: "Reactions: {{summary}}",
    hiddenCount: "+{{count}}",
    more: "More reactions",
    add: "Tap to add yours",
    remove: "Tap to remove yours",
    none: "No reactions"
  },
  emoji: {
    title: "Choose a reaction",
    search: "Search emoji",
    results: "Results",
    noResults: "No emoji found. Try another word.",
    allowed: "Allowed on {{network}}",
    skinTone: "Skin tone {{number}}",
    categories: {
      smileys_emotion: "Smileys & emotion",
      people_body: "People & body",
      animals_nature: "Animals & nature",
      food_drink: "Food & drink",
      travel_places: "Travel & places",
      activities: "Activities",
      objects: "Objects",
      symbols: "Symbols",
      flags: "Flags"
    }
  },
  failedMessage: {
    retry: {
      send: "Not sent · Retry",
      edit: "Edit not sent · Retry",
      delete: "Not deleted · Retry",
      react: "Reaction not sent · Retry"
    },
    message: {
      discard: "Delete unsent message",
      title: "Delete this message?",
      confirm: "Delete"
    },
    change: {
      discard: "Discard unsent change",
      title: "Discard this change?",
      confirm: "Discard"
    },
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
