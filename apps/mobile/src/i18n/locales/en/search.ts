export const search = {
  title: "Search",
  placeholder: "Search all chats",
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
      failed: "Indexing stopped after an error"
    },
    actions: { idle: "Index now", running: "Pause", failed: "Retry" },
    history: {
      downloading_one: "Downloading the history of 1 chat",
      downloading_other: "Downloading the history of {{count}} chats",
      metered_one: "Waiting for Wi-Fi to download 1 chat",
      metered_other: "Waiting for Wi-Fi to download {{count}} chats",
      offline_one: "Waiting for a connection to download 1 chat",
      offline_other: "Waiting for a connection to download {{count}} chats"
    },
    explanation:
      "You can search by words as soon as a message arrives, in any language. Search by meaning works in English, and is prepared while your device is idle and charging. Both stay on this device.",
    dataNote: "Indexing now also uses battery and mobile data.",
    error: "Couldn't read the index",
    rebuild: "Rebuild index",
    rebuildTitle: "Rebuild the index?",
    rebuildMessage:
      "Every message is indexed again, which can take a while. Search keeps working meanwhile.",
    rebuildConfirm: "Rebuild",
    rebuildFailed: "Couldn't rebuild the index"
  }
} as const;
