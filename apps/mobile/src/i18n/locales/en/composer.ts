export const composer = {
  inputLabel: "Message",
  placeholder: "Message on {{network}}",
  send: "Send",
  networkChanged: "Now replying on {{network}}",
  draftNotSaved: "Couldn't save your draft",
  chip: {
    label: "Reply network: {{route}}",
    auto: "{{network}} · Auto",
    pinned: "{{network}} · Pinned",
    blocked: "{{network}} · Not connected"
  },
  sheet: {
    title: "Reply on",
    blockedTitle: "Pick another network",
    blocked: "{{network}} isn't connected right now.",
    blockedWithoutAlternative:
      "{{network}} isn't connected, and this chat has no other connected network. Reconnect its bridge to send.",
    automatic: "Automatic",
    automaticDescription: "Follows the latest incoming message",
    automaticBlocked: "Currently {{network}} · Not connected",
    notConnected: "{{handle}} · Not connected",
    pinFailed: "Couldn't change the reply network"
  },
  sendErrors: {
    emptyMessage: "Write a message first",
    messageTooLong: "Not sent: this message is too long. Send it in parts.",
    bridgeNotConnected: "Not sent: {{network}} isn't connected",
    roomUnavailable: "Not sent: you can no longer write in this chat",
    storageFailed: "Not sent: couldn't save the message on this device"
  }
} as const;
