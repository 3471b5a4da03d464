export const settings = {
  title: "Settings",
  preferences: "Preferences",
  appearance: {
    title: "Appearance",
    system: "System",
    light: "Light",
    dark: "Dark"
  },
  account: { title: "Account", server: "Server", deviceId: "Device ID" },
  signOut: "Sign out",
  version: "Sheaf {{version}}"
} as const;
