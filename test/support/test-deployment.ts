import { startDeployment, type Deployment, type RoomMember } from "../bridges";
import { registerCleanup } from "./cleanup";

export const MIRA = { name: "Mira", phoneNumber: "+4915550000001" };

/** A fake homeserver with bridges, closed after the test. */
export async function startTestDeployment(
  options?: Parameters<typeof startDeployment>[0]
): Promise<Deployment> {
  const deployment = await startDeployment(options);
  registerCleanup(() => deployment.close());
  return deployment;
}

/** Sends "Message 1" to "Message {messageCount}" in order, and returns those texts. */
export async function sendNumberedTexts(
  sender: RoomMember,
  messageCount: number
): Promise<string[]> {
  const texts = Array.from(
    { length: messageCount },
    (_, index) => `Message ${index + 1}`
  );
  for (const text of texts) await sender.sendText(text);
  return texts;
}
