export const search = {
  title: "Search",
  placeholder: "Search messages and people",
  threadPlaceholder: "Search this chat",
  close: "Close search",
  threadFilter: "In {{name}}",
  removeThreadFilter: "In {{name}}. Search all chats instead",
  people: "People and groups",
  messages: "Messages",
  similarMeaning: "Similar meaning",
  senderPrefix: "{{name}}: ",
  keywordOnly: "Showing keyword matches only",
  start: {
    title: "Search by words or meaning",
    description: "Nothing leaves this device."
  },
  empty: {
    title: "No results for “{{text}}”",
    description: "Check the spelling, or try other words.",
    filteredDescription: "Other chats may have a match.",
    action: "Search everywhere"
  },
  error: {
    title: "Couldn't search",
    description: "Your messages couldn't be read from this device."
  },
  index: {
    settingsGroup: "Search and suggestions",
    title: "Search index",
    progress: "Indexing {{percent}}%",
    complete: "Up to date",
    messageCount_one: "{{embeddedCount, number}} of 1 message",
    messageCount_other:
      "{{embeddedCount, number}} of {{count, number}} messages",
    states: {
      idle: "Continues while charging",
      running: "Keep Sheaf open until it's done",
      failed: "Indexing stopped. Check your free storage."
    },
    actions: { idle: "Index now", running: "Pause", failed: "Retry" },
    history: {
      downloading_one: "Downloading older messages from 1 chat",
      downloading_other: "Downloading older messages from {{count}} chats",
      metered_one: "Older messages from 1 chat download on Wi-Fi",
      metered_other: "Older messages from {{count}} chats download on Wi-Fi",
      offline_one: "Older messages from 1 chat download when you're online",
      offline_other:
        "Older messages from {{count}} chats download when you're online"
    },
    explanation:
      "You can search by words as soon as a message arrives, in any language. Search by meaning works in English, and is prepared while your phone is idle and charging. Both stay on this device.",
    dataNote: "“Index now” also uses battery and mobile data.",
    error: "Couldn't read the index",
    rebuild: "Rebuild index",
    rebuildTitle: "Rebuild the index?",
    rebuildMessage:
      "Every message is indexed again, which can take a while. Search keeps working meanwhile.",
    rebuildConfirm: "Rebuild",
    rebuildFailed: "Couldn't rebuild the index"
  }
} as const;
