export const location = {
  title: "Location",
  showMap: "Show map",
  openMapsApp: "Open in maps app",
  noMapsApp: "No maps app is installed",
  copy: "Copy",
  copied: "Coordinates copied",
  accuracyInMeters: "Accurate to {{count}} m",
  accuracyInKilometers: "Accurate to {{count}} km",
  share: {
    title: "Share location",
    finding: "Finding your location…",
    failed: "Couldn't find your location",
    failedHint: "Check that location is turned on, or move closer to a window.",
    approximate: "This is only approximate",
    hint: "Will be sent on {{network}}. It won't update as you move.",
    send: "Send my location"
  }
} as const;
