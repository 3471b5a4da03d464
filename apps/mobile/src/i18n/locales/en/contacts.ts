export const contacts = {
  save: "Save",
  saveFailed: "Couldn't save that. Try again.",
  networkAndHandle: "{{network}} · {{handle}}",
  decisions: {
    merged: "Chats merged",
    mergeFailed: "Couldn't merge",
    keptSeparate: "Kept separate",
    unmerged: "Moved to a separate chat",
    undo: "Undo",
    undoFailed: "Couldn't undo that"
  },
  suggestions: {
    title: "Merge suggestions",
    banner_one: "{{count}} possible match",
    banner_other: "{{count}} possible matches",
    review: "Review",
    introduction:
      "These chats may be with the same person. Merging shows them as one chat, only to you.",
    merge: "Merge",
    keepSeparate: "Keep separate",
    remaining_one: "{{count}} more follows once you've decided on these",
    remaining_other: "{{count}} more follow once you've decided on these",
    empty: "No matches to review",
    emptyDescription:
      "When two chats seem to be with the same person, they appear here.",
    error: "Couldn't load the suggestions",
    reasons: {
      addressBook: "Same address book contact",
      numberVariant: "Two forms of the same number",
      numberInName: "Number in the name matches",
      formerNumber: "Matches an earlier number",
      sameName: "Same name",
      similarName: "Similar name"
    }
  },
  detail: {
    open: "Details of {{name}}",
    titles: { direct: "Contact info", group: "Group info" },
    networkCount: "On {{count}} networks",
    singleNetwork: "On {{network}}",
    missing: "This chat no longer exists",
    error: "Couldn't load the details",
    message: "Message",
    identities: "Identities",
    notConnected: "Not connected",
    encryption: "Encryption"
  },
  unmerge: {
    action: "Unmerge",
    title: "Unmerge {{network}}?",
    message: "Their {{network}} messages move to a separate chat."
  },
  mergeWith: {
    title: "Merge with…",
    confirmTitle: "Merge these chats?",
    confirmMessage:
      "{{name}} on {{networks}} joins this chat, and your replies can go to either. Merge only if they are the same person."
  },
  nickname: {
    title: "Nickname",
    label: "Name to show",
    hint: "Only you see it, on all your devices. Leave it empty to use their own name."
  },
  lookup: {
    group: "Other networks",
    action: "Find on {{network}}",
    title: "Look for their {{network}} chat?",
    message:
      "This sends {{phone}} to {{network}}. If you already have a chat with that number there, it joins this one.",
    confirm: "Look up number",
    found: "Found their {{network}} chat",
    notFound: "You have no {{network}} chat with this number"
  },
  block: {
    action: "Block",
    title: "Block {{name}}?",
    message:
      "Your server stops delivering their messages to you, also in groups. They aren't told, and can still reach you in a network's own app.",
    blocked: "You blocked this person",
    unblock: "Unblock",
    failed: "Couldn't reach your server, so nothing changed"
  },
  group: {
    subtitle: "{{network}} group",
    members: "Members",
    memberCount_one: "{{count}} member",
    memberCount_other: "{{count}} members",
    showMore: "Show more",
    incomplete: "Some members may be missing",
    roles: { self: "You", invited: "Invited" },
    leave: "Leave group",
    leaveTitle: "Leave {{name}}?",
    leaveMessage:
      "Its messages are removed from this device. You may need a new invitation to return.",
    leaveBridgedMessage:
      "Its messages are removed from this device. Depending on your bridge, you may also need to leave it in {{network}}.",
    leaveConfirm: "Leave",
    leaveFailed: "Couldn't leave the group. Check your connection."
  },
  picker: {
    placeholder: "Name or number",
    allNetworks: "All",
    empty: "No one found",
    emptyDescription: "Check the spelling, or try another network.",
    error: "Couldn't search your chats"
  },
  newChat: {
    title: "New chat",
    placeholder: "Name, number or Matrix ID",
    chats: "Chats",
    contacts: "Contacts",
    message: "Message {{recipient}}",
    onNetwork: "on {{network}}",
    chooseNetwork: "Message {{name}} on",
    offline: "You're offline. You can only open existing chats.",
    emptyDescription:
      "Enter a number with its country code, or a Matrix ID such as @ana:example.org.",
    emptyOffline: "Reconnect to start a chat with someone new.",
    noPhoneNetwork:
      "To message a number, choose or connect a network that uses phone numbers.",
    errors: {
      notFound: "This number isn't on {{network}}",
      userNotFound: "No one has this Matrix ID",
      ownAccount: "That's your own Matrix ID",
      bridgeNotConnected: "{{network}} isn't connected",
      bridgeRefused: "{{network}} couldn't look up this number",
      notResponding: "Your {{network}} bridge isn't responding",
      notSynced: "The chat was created and will appear in your inbox",
      requestFailed: "Couldn't reach the server. Try again."
    }
  },
  newGroup: {
    title: "New Matrix group",
    name: "Group name",
    invitee: "Invite by Matrix ID",
    inviteePlaceholder: "@name:{{serverName}}",
    invalidId: "Enter a Matrix ID such as @name:{{serverName}}",
    add: "Add",
    remove: "Remove {{name}}",
    create: "Create group",
    hint: "Messages in this group are end-to-end encrypted.",
    offline: "You're offline. Reconnect to create a group."
  },
  settings: {
    title: "Contacts",
    addressBook: "Use address book",
    addressBookDescription: "For names, photos and merge suggestions",
    addressBookPrivacy:
      "Your contacts are read on this device and never uploaded.",
    addressBookFailed: "Couldn't read your address book",
    lists: "Bridge contact lists",
    listsDescription:
      "A bridge's contact list has phone numbers that its chats don't show, so more chats merge by themselves.",
    listsError: "Couldn't load your bridges",
    notSetUp: "Not set up",
    failed: "Couldn't be read",
    numberCount_one: "{{count}} number",
    numberCount_other: "{{count}} numbers"
  },
  contactList: {
    title: "{{network}} contacts",
    address: "Provisioning address",
    placeholder: "bridges.example.org/signal",
    hint: "The address at which your reverse proxy serves this bridge's provisioning API. It gets proof of your Matrix ID, never your access token.",
    plainHttpTitle: "Connect without encryption?",
    plainHttpMessage:
      "Anyone on this network could read your contacts and act as you on this bridge.",
    plainHttpConfirm: "Connect anyway",
    errors: {
      invalid: "Enter an address such as bridges.example.org/signal",
      wrongBridge: "This address belongs to another bridge",
      unauthorized:
        "The bridge couldn't confirm who you are. It must reach your server at a public address.",
      unreachable: "Couldn't read a contact list at this address"
    }
  }
} as const;
