import { getServerName } from "../matrix";
import { readOwnUserId, type Reader } from "../storage";

const DEFAULT_BOT_LOCALPARTS = [
  "whatsappbot",
  "signalbot",
  "telegrambot",
  "gmessagesbot",
  "mattermostbot",
  "android-sms-mmsbot",
  "gvoicebot",
  "discordbot",
  "slackbot",
  "metabot",
  "facebookbot",
  "instagrambot",
  "twitterbot",
  "blueskybot",
  "linkedinbot"
];

/** The bots whose room state is believed: mautrix's default names, on the user's own server only. */
export async function readTrustedBotIds(reader: Reader): Promise<Set<string>> {
  const serverName = getServerName(await readOwnUserId(reader));
  return new Set(
    DEFAULT_BOT_LOCALPARTS.map(localpart => `@${localpart}:${serverName}`)
  );
}
