export const settings = {
  title: "Settings",
  preferences: "Preferences",
  appearance: {
    title: "Appearance",
    system: "System",
    light: "Light",
    dark: "Dark"
  },
  privacy: {
    title: "Privacy",
    readReceipts: "Read receipts",
    readReceiptsDescription: "Let people see when you've read their messages",
    typing: "Typing indicator",
    typingDescription: "Let people see when you're typing"
  },
  account: { title: "Account", server: "Server", deviceId: "Device ID" },
  about: "About",
  signOut: "Sign out",
  version: "Sheaf {{version}}"
} as const;
