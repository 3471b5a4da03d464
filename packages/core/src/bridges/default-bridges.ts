import { getLocalpart } from "../matrix";
import type { Network } from "./network";

interface BridgeDefaults {
  network: Network;
  /** Where it is missing, the bot is asked for it. */
  commandPrefix?: string;
}

const DEFAULTS_BY_BOT_LOCALPART = new Map<string, BridgeDefaults>([
  ["whatsappbot", { network: "whatsapp", commandPrefix: "!wa" }],
  ["signalbot", { network: "signal", commandPrefix: "!signal" }],
  ["telegrambot", { network: "telegram", commandPrefix: "!tg" }],
  ["gmessagesbot", { network: "gmessages", commandPrefix: "!gm" }],
  ["mattermostbot", { network: "mattermost", commandPrefix: "!mattermost" }],
  ["android-sms-mmsbot", { network: "sms", commandPrefix: "!sms" }],
  ["gvoicebot", { network: "other:Google Voice", commandPrefix: "!gv" }],
  ["discordbot", { network: "other:Discord" }],
  ["slackbot", { network: "other:Slack" }],
  ["metabot", { network: "other:Meta" }],
  ["facebookbot", { network: "other:Facebook Messenger" }],
  ["instagrambot", { network: "other:Instagram" }],
  ["twitterbot", { network: "other:Twitter" }],
  ["blueskybot", { network: "other:Bluesky" }],
  ["linkedinbot", { network: "other:LinkedIn" }]
]);

/** The user IDs that mautrix gives its bots on `serverName`. */
export function listDefaultBotIds(serverName: string): string[] {
  return [...DEFAULTS_BY_BOT_LOCALPART.keys()].map(
    localpart => `@${localpart}:${serverName}`
  );
}

export function getBridgeDefaults(
  botUserId: string
): BridgeDefaults | undefined {
  return DEFAULTS_BY_BOT_LOCALPART.get(getLocalpart(botUserId));
}
