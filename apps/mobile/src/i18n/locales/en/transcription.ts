export const transcription = {
  downloading: "Downloading…",
  pending: "Transcribing on this device…",
  noSpeech: "No speech detected",
  failed: "Couldn't transcribe",
  deferred: "No transcript yet",
  transcribe: "Transcribe",
  outdated: "Language changed",
  redo: "Redo",
  showMore: "Show more",
  showLess: "Show less",
  settings: {
    title: "Transcription",
    language: "Language",
    english: "English",
    bundled: "Built in",
    imported: "Imported model",
    note: "Voice messages are transcribed on this device, never on a server. One language is used at a time; speech in another comes out as nonsense.",
    otherLanguages:
      "For another language, download one of the small models from alphacephei.com/vosk/models, then import its ZIP file. Existing transcripts stay until you tap Redo.",
    import: "Import a model",
    importing: "Importing {{percent}}%",
    importDone: "Model imported",
    remove: "Go back to English",
    removeTitle: "Go back to English?",
    removeMessage: "This removes {{name}} from this device.",
    removeConfirm: "Remove",
    removeFailed: "Couldn't remove the model",
    errors: {
      notAModel:
        "That file isn't a Vosk model. Choose the ZIP file as you downloaded it.",
      unsafePath:
        "That archive tries to write outside its own folder, so it wasn't imported.",
      tooLarge: "That model is over {{limit}}. Choose a small one.",
      damaged: "That model is damaged or incomplete. Download it again.",
      failed:
        "Couldn't import the model. Check that your phone has free storage."
    }
  }
} as const;
