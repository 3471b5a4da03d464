export const appLock = {
  title: "App lock",
  on: "On",
  off: "Off",
  switch: "Lock Sheaf",
  switchDescription: "Unlock with your face, fingerprint or passcode",
  note: "Also hides your chats in the app switcher, widgets and watch app. Scheduled messages are still sent.",
  notificationNote:
    "Notifications appear, and can be answered, while Sheaf is locked.",
  delayTitle: "Auto-lock",
  delaySheetTitle: "Lock when you leave Sheaf",
  delay_zero: "Immediately",
  delay_one: "After {{count}} minute",
  delay_other: "After {{count}} minutes",
  noScreenLock:
    "To use app lock, set up a passcode, fingerprint or face in your device's settings.",
  failed: "Couldn't confirm it's you. Try again.",
  locked: "Sheaf is locked",
  unlock: "Unlock",
  prompt: {
    unlock: "Unlock Sheaf",
    enable: "Turn on app lock",
    disable: "Turn off app lock"
  }
} as const;
