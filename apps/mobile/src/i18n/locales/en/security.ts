export const security = {
  title: "Security",
  verify: "Verify",
  done: "Done",
  tryAgain: "Try again",
  loadsWhenOnline: "This page loads when you reconnect.",
  trust: {
    verified: "Verified",
    unverified: "Unverified",
    noEncryption: "No encryption"
  },
  levels: {
    endToEnd: "End-to-end encrypted",
    bridge: "Encrypted up to your bridge",
    none: "Not encrypted"
  },
  levelDetails: {
    endToEnd: "Only the people in this chat can read its messages.",
    bridge: "Your bridge decrypts messages to pass them to {{network}}.",
    none: "Your server can read these messages."
  },
  thread: {
    title: "Encryption",
    button: "Encryption: {{level}}",
    unverified: "Verify to read earlier messages",
    identityChanged:
      "{{name}}'s identity has changed. Check with them before sharing anything private.",
    acceptIdentity: "OK",
    acceptFailed: "Couldn't save that. Try again."
  },
  warnings: {
    senderMismatch: "Encrypted by someone other than the sender",
    unencrypted: "Sent without encryption"
  },
  verifyDevice: {
    title: "Verify this device",
    description: "Confirm it's you to read encrypted messages.",
    newAccount:
      "Set up key backup to verify this device and keep your encrypted messages if you lose it.",
    checking: "Checking your account…",
    loadFailed: "Couldn't check your account",
    compareEmoji: "Compare emoji",
    compareEmojiHint: "With another of your devices",
    noOtherDevice: "No other verified device",
    enterKey: "Enter recovery key",
    enterKeyHint: "The key you saved at setup",
    noKey: "Your account has no recovery key",
    reset: "Lost your key and devices?",
    skip: "Skip for now",
    verifiedTitle: "Device verified",
    verifiedDescription: "Your account now trusts this device.",
    continue: "Continue"
  },
  comparison: {
    title: "Compare emoji",
    incomingTitle: "Verification request",
    incoming:
      "“{{deviceName}}” asks to verify. Accept only if you started this yourself.",
    accept: "Accept",
    decline: "Decline",
    requested: "Accept the request on your other device",
    connecting: "Waiting for your other device…",
    instruction:
      "Check that both devices show the same emoji in the same order.",
    match: "They match",
    mismatch: "They don't match",
    complete: "Verification complete",
    failedTitle: "Not verified",
    failures: {
      mismatch:
        "The emoji didn't match. If you don't recognize the other device, sign it out and change your password.",
      timeout: "The request timed out.",
      cancelled: "Your other device cancelled the request.",
      requestFailed: "Couldn't reach your other device. Check your connection."
    }
  },
  enterKey: {
    title: "Enter recovery key",
    description: "It has 48 characters and starts with “Es”.",
    descriptionWithPassphrase:
      "Use your 48-character key or your recovery passphrase.",
    field: "Recovery key",
    fieldWithPassphrase: "Recovery key or passphrase",
    placeholder: "EsTx xxxx xxxx xxxx",
    paste: "Paste",
    submit: "Unlock"
  },
  createKey: {
    setUp: {
      title: "Set up key backup",
      description:
        "Your message keys are stored on your server, encrypted. A recovery key unlocks them on a new device.",
      warning: "Only you will have this key. Nobody can recover it for you.",
      submit: "Create recovery key"
    },
    change: {
      title: "New recovery key",
      description:
        "Your devices stay verified, and your backed-up keys are kept.",
      warning: "Your current recovery key and passphrase will stop working.",
      submit: "Create recovery key"
    },
    reset: {
      title: "Reset your identity",
      description:
        "Do this only if you have lost your recovery key and every verified device.",
      warning:
        "Your key backup is replaced, so messages that no device can read stay locked for good. Your other devices become unverified, and your contacts are told that your identity changed.",
      submit: "Reset identity"
    },
    acknowledgeReset: "I understand this can't be undone"
  },
  saveKey: {
    title: "Save your recovery key",
    description:
      "Keep it in a password manager or another safe place. It won't be shown again.",
    copy: "Copy",
    copied: "Recovery key copied",
    confirm: "I've saved it",
    reminder: "Save your recovery key first"
  },
  password: {
    field: "Account password",
    hint: "Enter your password to confirm it's you."
  },
  errors: {
    malformedKey:
      "That isn't a complete recovery key. Check for missing or mistyped characters.",
    wrongKey: "That key doesn't match",
    noRecoveryKey: "Your account has no recovery key",
    outdatedSecrets:
      "That key is right, but it doesn't hold your current identity. Compare emoji with another device instead.",
    verificationRequired:
      "Your account already has keys that this device lacks. Verify it or enter your recovery key first.",
    wrongPassword: "Wrong password",
    notConfirmed: "This wasn't confirmed in the browser",
    unsupportedMethod:
      "Your server asks for a confirmation that Sheaf doesn't support",
    unreachable: "Can't reach your server. Try again.",
    unexpected: "Something went wrong. Try again."
  },
  devices: {
    title: "Devices",
    current: "This device",
    others: "Other devices",
    noOthers: "No other devices",
    noOthersHint: "Devices appear here when you sign in on them.",
    activeNow: "Active now",
    lastSeen: "Last seen {{time}}",
    neverSeen: "Not seen yet",
    loadFailed: "Couldn't load your devices"
  },
  device: {
    title: "Device",
    name: "Device name",
    id: "Device ID",
    saveName: "Save name",
    renamed: "Device renamed",
    missing: "This device is signed out",
    signOut: "Sign out device",
    signOutTitle: "Sign out “{{name}}”?",
    signOutMessage:
      "It loses access to your account, and any keys that it hasn't backed up.",
    confirmSignOut: "Sign out",
    signedOut: "Device signed out"
  },
  backup: {
    title: "Key backup",
    loadFailed: "Couldn't check your backup",
    on: "Backup is on",
    off: "Backup is off",
    locked: "Backup is locked",
    offHint: "If you lose your devices, you lose your encrypted messages.",
    lockedHint:
      "This device can't read your backup until you enter your recovery key.",
    keyCount_zero: "No keys to back up yet",
    keyCount_one: "{{count, number}} key backed up",
    keyCount_other: "{{count, number}} keys backed up",
    pendingCount_one: "{{count, number}} key waiting to upload",
    pendingCount_other: "{{count, number}} keys waiting to upload",
    explanation:
      "Keys are encrypted on this device before they are uploaded. Your server can't read them.",
    restore: "Restore",
    setUp: "Set up key backup",
    changeKey: "Change recovery key",
    downloading: "Downloading your backup…",
    restoring:
      "Restoring keys {{restoredCount, number}} of {{totalCount, number}}",
    restored_one: "Restored {{count, number}} key",
    restored_other: "Restored {{count, number}} keys"
  },
  signOut: {
    checking: "Backing up your keys…",
    checkFailed: "Couldn't check whether your keys are backed up.",
    unsavedKeys_one:
      "{{count, number}} message key isn't backed up. You may lose access to encrypted messages.",
    unsavedKeys_other:
      "{{count, number}} message keys aren't backed up. You may lose access to encrypted messages.",
    unsavedChats_one:
      "Your changes to {{count, number}} chat, such as a merge or pin, haven't reached your server.",
    unsavedChats_other:
      "Your changes to {{count, number}} chats, such as merges or pins, haven't reached your server.",
    unsentMessages_one: "{{count, number}} message hasn't been sent.",
    unsentMessages_other: "{{count, number}} messages haven't been sent."
  }
} as const;
