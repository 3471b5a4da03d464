import assert from "node:assert/strict";
import { parseWhatsAppEvent } from "@sheaf/core/calendar";
import { parseLocation } from "@sheaf/core/location";
import { isLargeEmojiText, parseRichText } from "@sheaf/core/rich-text";
import { parseBotMessage } from "../../../packages/core/src/bridge-management/bot-messages";
import * as botReplies from "../../../packages/core/src/bridge-management/bot-replies";
import {
  deriveLoginStep,
  WAITING_STEP
} from "../../../packages/core/src/bridge-management/login-steps";
import { parseDeliveryReport } from "../../../packages/core/src/bridges/delivery";
import * as lookupReplies from "../../../packages/core/src/contacts/lookup-replies";
import { parseMessageContent } from "../../../packages/core/src/messages/message-content";
import { parseSuggestions } from "../../../packages/core/src/reply-suggestions/parse-suggestions";
import {
  listTerms,
  listTokens
} from "../../../packages/core/src/search/keywords";
import { listPassages } from "../../../packages/core/src/search/passages";
import { buildSnippet } from "../../../packages/core/src/search/snippet";
import type { FuzzTarget } from "./fuzz-target";

/** Matrix permits no larger event. */
const MAX_EVENT_LENGTH = 65_536;
const REPLY_RELATION = { "m.in_reply_to": { event_id: "$original" } };
const HTML_TOKENS = [
  ..."b p h4 ol li table mx-reply svg"
    .split(" ")
    .flatMap(tag => [`<${tag}>`, `</${tag}>`]),
  ...["<b><p>", "<br>", "<br", "<!--", "&#xD800;", "&", ' a="b"', "javascript:"]
];

function checkRichText(body: string, html?: string): boolean {
  const content = { format: "org.matrix.custom.html", formatted_body: html };
  const spans = parseRichText({ body, content }).flatMap(block => block.spans);
  assert.ok(spans.length <= 1000, `${spans.length} spans`);
  for (const { link } of spans)
    if (link) assert.match(link.url, /^(https?:\/\/|mailto:|tel:)/i);
  return spans.some(span => span.link);
}

function checkBotReply(body: string): boolean {
  const content = {
    body,
    formatted_body: body,
    "m.relates_to": REPLY_RELATION
  };
  const report = parseDeliveryReport({ type: "m.room.message", content });
  const message = parseBotMessage(content);
  if (!message) return false;
  return [
    report,
    deriveLoginStep(WAITING_STEP, [message]).kind !== "message",
    ...Object.values(botReplies).map(parseReply => parseReply(message.body)),
    ...Object.values(lookupReplies).map(parseReply => parseReply(message))
  ].some(Boolean);
}

/** The parsers of text that other people, bots and servers write. */
export const MESSAGE_TARGETS: FuzzTarget[] = [
  {
    name: "HTML",
    samples: [
      '<mx-reply>Quote</mx-reply><ol start="3"><li><b>See</b> <a href="https://example.org">this</a> &amp; <img alt="that"></li></ol><pre><code>x</code></pre>'
    ],
    tokens: HTML_TOKENS,
    parseInput: html => checkRichText("Plain text", html)
  },
  {
    name: "links in text",
    samples: [
      "> <@ben:example.org> Where?\n\nSee (https://example.org/a?b=c#d), example.com or ana@example.org 👍🏽"
    ],
    tokens: [
      "a.",
      "a-",
      "a@",
      "1.",
      "(",
      "a.co ",
      "https://",
      "> \n",
      "👩‍",
      `${"a.".repeat(120)}_ `
    ],
    parseInput(text) {
      const { body } = parseMessageContent("m.room.message", {
        msgtype: "m.text",
        body: text,
        "m.relates_to": REPLY_RELATION
      });
      return !isLargeEmojiText(body) && checkRichText(body);
    }
  },
  {
    name: "WhatsApp events",
    samples: [
      '<h4>Dinner <i>(Canceled)</i></h4><p>Start time: <time datetime="2027-03-26T19:00:00Z">Friday</time><br></p><p>Location: Home</p>'
    ],
    tokens: HTML_TOKENS,
    parseInput: html =>
      parseWhatsAppEvent({
        eventId: "$event",
        network: "whatsapp",
        content: { formatted_body: html }
      }) !== null
  },
  {
    name: "geo URIs",
    samples: ["geo:52.52,13.405,34;crs=wgs84;u=12.5", "geo:-90,+180?q=Pole"],
    tokens: [",", ";u=", "1e9", "1.234 ", "geo:"],
    parseInput(uri) {
      const location = parseLocation({ geo_uri: uri, body: uri });
      if (!location) return false;
      assert.ok(Math.abs(location.latitude) <= 90);
      assert.ok(Math.abs(location.longitude) <= 180);
      assert.ok(Number.isFinite(location.accuracyMeters ?? 0));
      return true;
    }
  },
  {
    name: "bot replies",
    samples: [
      "* `4915550000000` (+4915550000000) - `CONNECTED`",
      "Please specify a login flow\n\n* `qr` - Scan a QR code",
      "Please enter your Phone number\nOptions: `a`, `b`",
      "Login URL: <https://example.org/login>",
      "Login failed: the QR code was not scanned in time",
      "Use `!wa help` for help",
      "Failed to resolve identifier: +4915550000001 is not on WhatsApp",
      'Created chat with <a href="https://matrix.to/#/%21room%3Aexample.org">',
      "\u26a0\ufe0f Your message was not bridged: no connection"
    ],
    tokens: ["`", "` (", ") -", "` () - ", "* `", "Use `", "%2", "%ff", "😀"],
    parseInput: checkBotReply
  },
  {
    name: "AI responses",
    samples: ['<think>Hm</think>["Yes", "No"]', '1. "Yes"\n- No'],
    tokens: ["<think>", "</think>", "[", "]", '"a",', "\n- ", '"'],
    parseInput(completion) {
      const suggestions = parseSuggestions(completion);
      assert.ok(suggestions.length <= 3);
      for (const text of suggestions) assert.match(text, /^.{1,120}$/);
      return suggestions.length > 0;
    }
  },
  {
    name: "searched messages",
    samples: ["Dinner at l'hôtel on Friday? 晚餐 🍕"],
    tokens: ["'", "晚", "🍕", "dinner ", ". ", "\u0316\u0301", "ﷺ"],
    parseInput(text) {
      const body = text.slice(0, MAX_EVENT_LENGTH);
      assert.doesNotMatch(listTokens(body).join(""), /["*:()^]/);
      assert.ok(listPassages({ body, transcript: "" }).length <= 256);
      return buildSnippet(body, listTerms("dinner")).some(part => part.isMatch);
    }
  }
];
