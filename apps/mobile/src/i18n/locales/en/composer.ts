export const composer = {
  inputLabel: "Message",
  placeholder: "Message on {{network}}",
  send: "Send",
  networkChanged: "Now replying on {{network}}",
  handleChanged: "Now replying to {{handle}} on {{network}}",
  editing: "Editing message",
  saveEdit: "Save edit",
  cancel: { reply: "Cancel reply", edit: "Cancel edit" },
  fixedNetwork: {
    ready: "The original message is on {{network}}, so this goes there too",
    blocked: "The original message is on {{network}}, which isn't connected"
  },
  mention: "Mention {{name}}",
  overLimit: "{{reason}}. Remove {{count}} to send it.",
  draftNotSaved: "Couldn't save your draft",
  chip: {
    label: "Reply network: {{route}}",
    auto: "{{network}} · Auto",
    pinned: "{{network}} · Pinned",
    reply: "{{network}} · Reply",
    edit: "{{network}} · Edit",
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
    automaticBlocked: "Currently {{network}}",
    disconnected: "Not connected",
    notConnected: "{{handle}} · Not connected",
    pinFailed: "Couldn't change the reply network"
  },
  sendErrors: {
    emptyMessage: "Write a message first",
    messageTooLong: "Not sent: this message is too long. Send it in parts.",
    bridgeNotConnected: "Not sent: {{network}} isn't connected",
    roomUnavailable: "Not sent: you can no longer write in this chat",
    textTooLong: "{{network}} allows up to {{limit}} characters in a message",
    fileTypeUnsupported: "{{network}} doesn't accept this type of file",
    fileTooLargeForNetwork: "{{network}} accepts files up to {{limit}}",
    fileTooLargeForServer: "Your server accepts files up to {{limit}}",
    locationNotErased:
      "Not sent: Sheaf can't remove this file's location. Try a JPEG or MP4 copy.",
    captionUnsupported: "{{network}} doesn't allow a caption on this file",
    captionTooLong:
      "{{network}} allows up to {{limit}} characters in a caption",
    locationUnsupported: "{{network}} doesn't support locations",
    pollUnsupported: "{{network}} doesn't support polls in this chat",
    replyUnsupported: "{{network}} doesn't support replies",
    reactionUnsupported: "{{network}} doesn't support reactions",
    reactionNotAllowed: "{{network}} doesn't allow this reaction",
    editUnsupported: "{{network}} doesn't support editing",
    editTooOld: "{{network}} only allows editing within {{limit}}",
    editLimitReached: "{{network}} allows up to {{limit}} edits of a message",
    deletionUnsupported: "{{network}} doesn't support deleting",
    deletionTooOld: "{{network}} only allows deleting within {{limit}}",
    targetNotSent: "Available once the message is sent",
    targetUnavailable: "That message is no longer available",
    sentFromNetworkApp: "Sent from {{network}}, so only that app can change it",
    storageFailed: "Not sent: couldn't save the message on this device"
  }
} as const;
