import { readRecording } from "../../dev/demo/voice/read-recording";
import { silentRecording } from "../../dev/demo/voice/recordings";
import { sendVoiceMessage } from "../bridges/voice-messages";
import { openThread, signInToDeployment, test, waitForText } from "./support";

test("transcription needs nothing from the preview's server", async ({
  page,
  deployment
}) => {
  const { contact } = await deployment.bridges.signal.createDirectChat({
    name: "Henrik"
  });
  await contact.sendText("Hello");
  await signInToDeployment(page, deployment);
  await openThread(page, "Henrik");
  await page.route("**/*.ogg", route => route.abort("internetdisconnected"));

  await sendVoiceMessage(contact, deployment.user, {
    ...silentRecording,
    content: readRecording(silentRecording.fileName)
  });

  await waitForText(page, "No speech detected");
});
