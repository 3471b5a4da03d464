export const connect = {
  title: "Connect {{network}}",
  waiting: "Asking the bridge…",
  waitingForApp: "Waiting for {{network}}…",
  offline: "The code appears when you're back online.",
  qrCode: "QR code",
  botImage: "Image from the bridge",
  imageFailed: "Couldn't load the bridge's image",
  usePairingCode: "Use a pairing code",
  otherDevice:
    "Is {{network}} on this phone? Open this bot's chat on another device to scan it.",
  guides: {
    qrCode: {
      whatsapp:
        "Open WhatsApp on your phone\nTap Linked devices, then Link a device\nPoint that phone at this code",
      signal:
        "Open Signal on your phone\nGo to Settings, Linked devices and tap Link a new device\nPoint that phone at this code",
      telegram:
        "Open Telegram on your phone\nGo to Settings, Devices and tap Link Desktop Device\nPoint that phone at this code"
    },
    pairingCode: {
      whatsapp:
        "Open WhatsApp on your phone\nTap Linked devices, then Link a device\nTap Link with phone number instead, and enter this code"
    }
  },
  flows: {
    title: "How do you want to log in?",
    others: "Other ways to log in",
    pairingCode: "Pairing code",
    qr: "QR code",
    phone: "Phone number",
    password: "Password",
    token: "Access token",
    cookies: "Browser cookies"
  },
  input: {
    submit: "Continue",
    skip: "Skip",
    paste: "Paste",
    show: "Show {{name}}",
    hide: "Hide {{name}}",
    phoneHint: "Start with + and your country code.",
    cookiesHint: "On a computer, log in at {{url}} and copy its cookies.",
    secret:
      "Sheaf doesn't keep this, and removes it from your server afterwards.",
    unencryptedSecret:
      "This bot's chat isn't encrypted, so your server can read what you enter. Sheaf removes it afterwards and doesn't keep it.",
    tooLong: "This is too long to send. Enter only what the bridge asks for.",
    sendFailed: "Couldn't send this to the bridge. Try again."
  },
  scanner: {
    open: "Scan a code",
    hint: "Hold the code inside the frame",
    failed: "Couldn't start the camera"
  },
  log: {
    title: "Bridge messages",
    empty: "The bridge hasn't said anything yet.",
    reply: "Reply to the bridge",
    send: "Send reply"
  },
  connected: {
    title: "Connected",
    description:
      "Your {{network}} chats will appear in your inbox as the bridge brings them in.",
    action: "Go to inbox"
  },
  expired: {
    title: "This code has expired",
    description: "Codes last only a few minutes.",
    action: "Get a new code"
  },
  tryAgain: "Try again",
  failedTitle: "Couldn't connect",
  unavailable: {
    notResponding: {
      title: "The bridge isn't answering",
      description: "Check that it's running on your server."
    },
    notPermitted: {
      title: "You can't use this bridge",
      description: "Add your account to the permissions in its config.yaml."
    },
    unreachable: {
      title: "Couldn't reach the bridge",
      description: "Check your connection and try again."
    }
  }
} as const;
