/** The support levels of `com.beeper.room_features`. */
export const SupportLevel = {
  rejected: -2,
  dropped: -1,
  unsupported: 0,
  partial: 1,
  full: 2
} as const;

/** The features that all emulated networks share. Voice formats differ by network. */
export function buildCommonFeatures(voiceMimeTypes: Record<string, number>) {
  const anyFile = {
    mime_types: { "*/*": SupportLevel.full },
    caption: SupportLevel.full
  };
  return {
    reply: SupportLevel.full,
    edit: SupportLevel.full,
    delete: SupportLevel.full,
    reaction: SupportLevel.full,
    reaction_count: 1,
    poll: SupportLevel.full,
    file: {
      "m.image": anyFile,
      "m.video": anyFile,
      "m.audio": anyFile,
      "m.file": anyFile,
      "org.matrix.msc3245.voice": {
        mime_types: voiceMimeTypes,
        caption: SupportLevel.dropped
      }
    }
  };
}
