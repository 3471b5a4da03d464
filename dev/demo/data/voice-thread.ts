import { sendVoiceMessage } from "../../../test/bridges/voice-messages";
import { readRecording } from "../voice/read-recording";
import { demoRecordings, type DemoRecording } from "../voice/recordings";
import { ana, henrik, sofia } from "./people";
import type { CardSender, DemoMessage, GroupThread } from "./types";

function createReading(recording: DemoRecording): DemoMessage {
  const sendCard: CardSender = ({ member, uploader, timestamp }) =>
    sendVoiceMessage(
      member,
      uploader,
      { ...recording, content: readRecording(recording.fileName) },
      { timestamp }
    );
  return [henrik, "", { sendCard }];
}

export const voiceThread: GroupThread = {
  name: "Radio play",
  members: [henrik, sofia],
  conversations: [
    {
      network: "signal",
      start: { daysAgo: 4, time: "19:30" },
      messages: [
        [sofia, "Henrik, could you try the narrator for chapter one?"],
        ...demoRecordings.slice(0, 3).map(createReading),
        [ana, "That's our narrator"]
      ]
    }
  ]
};
