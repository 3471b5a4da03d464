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
      metered_one: "History of 1 chat downloads on Wi-Fi",
      metered_other: "History of {{count}} chats downloads on Wi-Fi",
      offline_one: "History of 1 chat downloads when online",
      offline_other: "History of {{count}} chats downloads when online"
    },
    explanation:
      "You can search by words as soon as a message arrives, in any language. Search by meaning works in English, and is prepared while your device is idle and charging. Both stay on this device.",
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
