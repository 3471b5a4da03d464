import assert from "node:assert/strict";
import { parseUserId } from "@sheaf/core/matrix";
import { parseAiEndpoint, parseApiKey } from "@sheaf/core/reply-suggestions";
import { listSearchTerms } from "@sheaf/core/threads";
import { parseDeepLink } from "@sheaf/mobile/src/navigation/deep-links";
import { normalizeLoginInput } from "../../../packages/core/src/bridge-management/login-fields";
import { parseTypedPhoneNumber } from "../../../packages/core/src/contacts/typed-phone-number";
import {
  decodeRecoveryKey,
  encodeRecoveryKey
} from "../../../packages/core/src/crypto/recovery/recovery-key";
import { listTerms } from "../../../packages/core/src/search/keywords";
import type { FuzzTarget } from "./fuzz-target";

/** Where message search cuts its query. */
const MAX_QUERY_LENGTH = 500;

/** Returns whether `result` exists, in which case it must match `pattern`. */
function checkResult(result: string | null | undefined, pattern: RegExp) {
  if (result) assert.match(result, pattern);
  return Boolean(result);
}

/** The parsers of text that the user types, pastes or opens. */
export const INPUT_TARGETS: FuzzTarget[] = [
  {
    name: "recovery keys",
    samples: [encodeRecoveryKey(new Uint8Array(32).fill(7))],
    tokens: ["EsT", "1", "z", "O", "\u200b"],
    parseInput(text) {
      const storageKey = decodeRecoveryKey(text);
      if (storageKey) assert.equal(storageKey.length, 32);
      return storageKey !== null;
    }
  },
  {
    name: "deep links",
    samples: ["sheaf://room/!abc%3Aexample.org?event=%24event"],
    tokens: ["?", "#", "&event=", "%E0%A4", "%20", "../"],
    parseInput(url) {
      const link = parseDeepLink(url);
      return link?.kind === "room" && checkResult(link.roomId, /^!\S{1,254}$/);
    }
  },
  {
    name: "server addresses",
    samples: [
      "https://matrix.example.org:8448/prefix/_matrix/client?a#b",
      "@ana:example.org",
      "http://[::1]:11434/api/chat"
    ],
    tokens: ["/", "a.", "@", ":", "/_matrix", "/api", "\u200b"],
    parseInput: text =>
      checkResult(
        parseAiEndpoint(text)?.url,
        /^https?:\/\/[^\s@/]+(\/[^\s?#]*)?$/
      )
  },
  {
    name: "Matrix IDs",
    samples: ["https://matrix.to/#/%40ana%3Aexample.org:8448?via=a", "ana"],
    tokens: ["@", ":", "%3a", "[", "?"],
    parseInput: text =>
      checkResult(parseUserId(text, "example.org"), /^@\S{3,254}$/)
  },
  {
    name: "phone numbers",
    samples: ["tel:+49 (0)155 5000-0001", "0155 50000001"],
    tokens: ["+", "(", ";ext=", "00", "９", "\u0316\u0301"],
    parseInput: text =>
      checkResult(parseTypedPhoneNumber(text, "DE"), /^\+\d{4,20}$/)
  },
  {
    name: "pasted cookies and keys",
    samples: ['{"MMAUTHTOKEN":"abc"}', "Bearer sk-abc"],
    tokens: ["{", '"', "\r\n", "\u200b", "Bearer "],
    parseInput(text) {
      assert.doesNotMatch(normalizeLoginInput("cookies", text), /\p{Cf}/u);
      return checkResult(parseApiKey(text), /^[ -~]+$/);
    }
  },
  {
    name: "search queries",
    samples: ['"dinner" NEAR(l\'hôtel) 晚餐 🍕', "+49 155 5000"],
    tokens: ['"', "*", " OR ", "1", "1 ", "晚", "\u0316\u0301"],
    parseInput: text =>
      checkResult(
        [
          ...listSearchTerms(text),
          ...listTerms(text.slice(0, MAX_QUERY_LENGTH)).flat()
        ].join(""),
        /^[^"*:()^]+$/
      )
  }
];
