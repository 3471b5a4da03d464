export const scheduled = {
  title: "Scheduled",
  threadTitle: "Scheduled in this chat",
  tabNeedsAttention: "Scheduled, a message wasn't sent",
  unavailableChat: "Unavailable chat",
  undo: "Undo",
  saveFailed: "Couldn't save this on your device. Try again.",
  loadFailed: "Couldn't load this list",
  sections: { failed: "Needs attention", due: "Due", tomorrow: "Tomorrow" },
  messages: {
    title: "Messages",
    emptyTitle: "Nothing scheduled",
    emptyDescription: "Write a message and tap the clock",
    footer: "This device sends them, so keep it online.",
    footerWithoutAlarm:
      "This device sends them, so keep it online. iOS doesn't start apps at a set time, so if Sheaf is closed, a notification asks you to open it.",
    offline: "You're offline. Due messages will send when you reconnect."
  },
  reminders: {
    title: "Reminders",
    emptyTitle: "No reminders",
    emptyDescription: "Hold a message and choose Remind me",
    footer: "Reminders stay on this device. No one else sees them."
  },
  message: {
    schedule: "Schedule",
    scheduleLabel: "Schedule message",
    scheduleOn: "Schedule on {{network}}",
    scheduled: "Scheduled for {{time}}",
    count: "{{count, number}} scheduled",
    failedCount_one: "{{count, number}} scheduled message wasn't sent",
    failedCount_other: "{{count, number}} scheduled messages weren't sent",
    view: "View",
    retry: "Not sent · Retry",
    waiting: "Sends when you reconnect",
    wasDisconnected: "{{network}} wasn't connected when this was due",
    late: "Sent late · was due {{time}}",
    queued: "Sending now",
    cancelled: "Message cancelled",
    alreadySent: "This message has already been sent"
  },
  editor: {
    title: "Scheduled message",
    text: "Message to {{chat}}",
    network: "Send on",
    time: "Send at",
    setTime: "Set time",
    save: "Save",
    sendNow: "Send now",
    cancel: "Cancel message"
  },
  reminder: {
    title: "Reminder",
    titleWithChat: "Reminder: {{chat}}",
    hiddenText: "Open the chat to see the message.",
    remindMe: "Remind me",
    set: "Set reminder",
    saved: "Reminder set for {{time}}",
    savedWithoutPermission: "Reminder saved, but notifications are off",
    done: "Done",
    doneLabel: "Mark reminder for {{chat}} as done",
    snooze: "Snooze 1 hour",
    openChat: "Open chat",
    changeTime: "Change time",
    cancel: "Cancel reminder",
    completed: "Reminder done",
    cancelled: "Reminder cancelled"
  },
  alarmPermission: {
    messages: "Allow alarms so messages send on time",
    reminders: "Allow alarms so reminders arrive on time",
    action: "Allow"
  },
  notifications: {
    due: {
      title: "Your message to {{chat}} is due",
      body: "Open Sheaf to send it."
    },
    late: {
      title: "Scheduled message sent late",
      body: "{{chat}} on {{network}} · was due {{time}}"
    },
    failed: {
      title: "Scheduled message not sent",
      body: "{{chat}} on {{network}} · Open Sheaf to try again."
    }
  }
} as const;
