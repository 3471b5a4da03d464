export const permissions = {
  openSettings: "Open settings",
  notNow: "Not now",
  settingsFailed: "Couldn't open the settings",
  camera: {
    title: "Camera access is off",
    reason:
      "Sheaf needs the camera to scan a code. Turn it on in your phone's settings."
  }
} as const;
