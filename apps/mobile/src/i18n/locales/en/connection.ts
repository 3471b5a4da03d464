export const connection = {
  offline: "You're offline",
  unreachable: "Can't reach your server",
  storageFailed: "Can't save new messages. Free up space on this device.",
  busy: "Server is busy",
  rateLimited: "Server is busy. Retrying in {{seconds}} s",
  accountLocked: "Your server's administrator has locked this account"
} as const;
