export const voice = {
  recorder: {
    record: "Record a voice message",
    send: "Send voice message",
    delete: "Delete recording",
    stop: "Stop recording",
    recording: "Recording",
    stopped: "Recording stopped",
    slideToDiscard: "Slide to discard",
    tooShort: "Too short. Hold to record, or tap to record hands-free.",
    startFailed:
      "Couldn't start recording. Another app may be using the microphone.",
    leaveTitle: "Discard your recording?",
    leaveMessage: "This voice message hasn't been sent.",
    leaveCancel: "Keep it"
  },
  player: {
    play: "Play voice message",
    pause: "Pause voice message",
    cancel: "Stop loading",
    position: "Playback position",
    positionValue: "{{position}} of {{duration}}",
    speed: "{{speed}}×",
    changeSpeed: "Playback speed: {{speed}}×",
    problems: {
      offline: "Downloads when you're online",
      failed: "Couldn't download",
      cancelled: "Download stopped",
      tooLarge: "Too large to play here. Hold to share it.",
      hashMismatch: "This recording was damaged or altered",
      undecodable: "Can't play this. Hold to share it."
    }
  }
} as const;
