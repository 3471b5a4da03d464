export const bridges = {
  title: "Bridges",
  tabNeedsAttention: "Bridges, needs attention",
  refresh: "Check bridges",
  checkedAt: "Checked at {{time}}",
  checkedOn: "Last checked: {{day}}",
  reconnect: "Reconnect",
  copy: "Copy",
  copied: "Copied",
  groups: {
    attention: "Needs attention",
    connected: "Connected",
    available: "Available",
    unconfirmed: "Seen in your chats"
  },
  states: {
    found: "Found",
    connecting: "Connecting",
    connected: "Connected",
    error: "Error"
  },
  problems: { notResponding: "Not responding", disconnected: "Disconnected" },
  banner: {
    notResponding: "The {{networks}} bridge isn't responding",
    disconnected_one: "{{networks}} is disconnected",
    disconnected_other: "{{networks}} are disconnected"
  },
  firstConnection: "Pick a network to bring its chats into your inbox.",
  empty: {
    title: "No bridges found",
    description: "Install a mautrix bridge on your server, then search again.",
    action: "Search again"
  },
  offline: {
    title: "Waiting for your server",
    description: "Sheaf looks for your bridges as soon as it can connect."
  },
  searchFailed: "Couldn't search for bridges",
  checkFailed: "Couldn't check every bridge",
  trust: {
    review: "Review",
    title: "Trust this bridge?",
    message:
      "{{botUserId}} says it is a {{network}} bridge. Trust it only if you run it: it can then add chats to your inbox and merge them with people you know.",
    confirm: "Trust bridge",
    remove: "Stop trusting this bridge",
    removeTitle: "Stop trusting this bridge?",
    removeMessage:
      "Its chats become ordinary Matrix chats and are no longer merged. You stay logged in at the bridge.",
    removeConfirm: "Stop trusting",
    failed: "Couldn't save your choice"
  },
  add: {
    title: "Add a bridge",
    description:
      "Sheaf finds bridges by their bots' usual names. If you renamed a bot or run another mautrix bridge, enter its ID.",
    field: "Bot ID",
    placeholder: "@whatsappbot:{{serverName}}",
    warning:
      "Add only a bot that you run. It can add chats to your inbox and merge them with people you know.",
    submit: "Add bridge",
    errors: {
      invalidId: "Enter an ID like @whatsappbot:{{serverName}}",
      otherServer: "The bot must be on your own server, {{serverName}}",
      ownAccount: "That's your own account",
      notFound: "There is no such user on {{serverName}}",
      requestFailed: "Couldn't reach your server. Try again."
    }
  },
  detail: {
    accounts: "Accounts",
    missing: "This bridge is no longer available",
    notResponding: "The bridge isn't answering. Check that it's running.",
    connect: "Connect",
    addAccount: "Add another account",
    logOut: "Log out",
    logOutTitle: "Log out {{name}}?",
    logOutMessage:
      "Your chats stay, but you can't send or receive on {{network}} until you connect again.",
    logOutConfirm: "Log out of {{network}}",
    logOutFailed: "Couldn't log out. Check that the bridge is running."
  },
  setup: {
    title: "Setup check",
    unknown: "Not known yet",
    owners: {
      bridge: "Set this in the bridge's config.yaml, then restart the bridge.",
      homeserver: "Set this in Synapse's homeserver.yaml, then restart Synapse."
    },
    doublePuppeting: {
      title: "Double puppeting",
      on: "Chats arrive at once, and read markers sync",
      off: "Chats arrive slowly, and what you read elsewhere stays unread",
      note: "TOKEN is the as_token of an extra appservice registration that covers your users."
    },
    phoneNumbers: {
      title: "Phone numbers in profiles",
      on: "Contacts are merged by phone number",
      off: "Some contacts can't be merged by phone number",
      note: "Profiles are public by default. In Synapse, also set require_auth_for_profile_requests to true and allow_profile_lookup_over_federation to false."
    },
    encryption: {
      title: "Encryption",
      on: "Messages are encrypted up to the bridge",
      off: "Your homeserver stores messages unencrypted",
      note: "This applies to new chats. The bridge itself always sees your messages."
    },
    deliveryStatus: {
      title: "Delivery status",
      on: "The bridge reports on every message",
      off: "Some failed deliveries go unreported",
      note: "Without it, Sheaf relies on the bot's error notices."
    },
    joinRate: {
      title: "Fast joining",
      on: "New chats are joined without delay",
      off: "Your server's rate limit slows down new chats",
      note: "By default Synapse allows 10 joins, then one every 10 seconds."
    }
  },
  delivery: {
    failed: "Not delivered",
    uncertain: "May not have been delivered",
    resent: "{{status}} · Sent again"
  },
  commandWarning: {
    title: "Send as a bridge command?",
    message:
      "The {{network}} bridge takes anything that starts with “{{prefix}}” as a command and won't deliver it. Change the beginning to send it as a message.",
    confirm: "Send anyway",
    cancel: "Edit message"
  },
  moved: {
    message: "This chat has moved",
    action: "Open"
  }
} as const;
