export const permissions = {
  openSettings: "Open settings",
  notNow: "Not now",
  settingsFailed: "Couldn't open the settings",
  contacts: {
    title: "Contacts access is off",
    reason:
      "Sheaf needs it to show names and photos from your address book. Everything else works without it."
  },
  notifications: {
    title: "Notifications are blocked",
    reason:
      "Allow them in your phone's settings to hear about messages while Sheaf is closed."
  },
  camera: {
    title: "Camera access is off",
    reason:
      "Sheaf needs the camera to take photos and scan codes. Turn it on in your phone's settings."
  },
  location: {
    title: "Location access is off",
    reason:
      "Sheaf needs it to send where you are, and reads it only when you share your location. Turn it on in your phone's settings."
  },
  microphone: {
    title: "Microphone access is off",
    reason:
      "Sheaf needs it to record voice messages, and listens only while you record. Turn it on in your phone's settings."
  },
  photos: {
    title: "Photo access is off",
    reason:
      "Sheaf needs access to save to your library. Turn it on in your phone's settings."
  }
} as const;
