export const media = {
  photo: "Photo",
  unnamedFile: "File",
  attach: {
    title: "Attach",
    library: "Photos",
    camera: "Camera",
    file: "File",
    takePhoto: "Take a photo",
    recordVideo: "Record a video",
    pickFailed: "Couldn't get that file",
    cameraFailed: "Couldn't open the camera"
  },
  compose: {
    destination: "Send on {{network}}",
    captionLabel: "Caption",
    captionPlaceholder: "Add a caption",
    send_one: "Send attachment",
    send_other: "Send {{count}} attachments",
    remove: "Remove this attachment",
    refusal: "{{fileName}}: {{reason}}",
    discardTitle: "Discard your caption?",
    discardMessage: "Nothing will be sent, and what you typed will be lost."
  },
  transfer: {
    cancelUpload: "Cancel sending",
    cancelDownload: "Cancel download",
    cancelFailed: "Couldn't cancel sending",
    progress: "{{transferred}} of {{total}}",
    failed: "Couldn't download · Retry",
    offline: "Downloads when you're online",
    cancelled: "Tap to download",
    tooLarge: "Tap to download",
    hashMismatch: "This file is damaged",
    undecodable: "Can't be shown on this device"
  },
  openPhoto: "Open photo",
  playVideo: "Play video",
  openFile: "Open {{fileName}}",
  openFailed: "Couldn't open this file",
  share: "Share",
  shareFailed: "Couldn't share this message",
  save: "Save",
  saved: "Saved to your photos",
  saveFailed: "Couldn't save to your photos",
  viewer: {
    previous: "Previous photo or video",
    next: "Next photo or video",
    announcement: "{{summary}}, from {{sender}}, {{time}}",
    missing: "This message is no longer available",
    error: "Couldn't open this message"
  },
  shared: {
    title: "Shared media",
    showAll: "Photos, videos and files",
    error: "Couldn't load shared media",
    emptyDescription: "What you send and receive in this chat appears here.",
    media: {
      label: "Photos and videos",
      emptyTitle: "No photos or videos"
    },
    files: {
      label: "Files",
      emptyTitle: "No files"
    }
  },
  incoming: {
    title: "Send to",
    confirmTitle: "Send to {{name}}?",
    send: "Send on {{network}}",
    continue: "Continue on {{network}}"
  },
  storage: {
    title: "Storage",
    usage: "{{used}} of {{limit}} used",
    explanation:
      "Clearing removes downloaded photos, videos and files from this device. They download again when you open them. Unsent ones are kept.",
    unknown: "Size not available",
    clear: "Clear",
    cleared: "Downloaded media cleared",
    clearFailed: "Couldn't clear downloaded media"
  }
} as const;
