import {
  isJsonObject,
  type JsonObject,
  type PushCondition,
  type PushRule,
  type PushRules
} from "../matrix";

/** What the conditions of a push rule can refer to. */
export interface RuleSubject {
  event: { type: string; room_id: string; sender: string; content: JsonObject };
  memberCount: number;
  ownDisplayName: string | null;
  canSenderNotifyRoom: boolean;
}

/** In the order of evaluation. */
const RULE_KINDS = [
  "override",
  "content",
  "room",
  "sender",
  "underride"
] as const;

const BODY_KEY = "content.body";

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&");
}

/** `key` is separated by dots; a backslash escapes a dot within a name. */
function getProperty(event: JsonObject, key: string): unknown {
  let value: unknown = event;
  for (const name of key.match(/(\\.|[^.])+/g) ?? []) {
    if (!isJsonObject(value)) return undefined;
    value = value[name.replace(/\\([.\\])/g, "$1")];
  }
  return value;
}

/** The body matches by whole words, and any other property as a whole. */
function matchesPattern(event: JsonObject, key: string, source: string) {
  const value = getProperty(event, key);
  const boundedSource =
    key === BODY_KEY ? `(^|\\W)${source}(\\W|$)` : `^${source}$`;
  return (
    typeof value === "string" && new RegExp(boundedSource, "is").test(value)
  );
}

function matchesGlob(event: JsonObject, key: string, glob: string | undefined) {
  if (glob === undefined) return false;
  const source = glob
    .split("*")
    .map(part => part.split("?").map(escapeRegExp).join("."))
    .join(".*?");
  return matchesPattern(event, key, source);
}

/** `comparison` is a number with an optional operator, such as ">=10". */
function matchesMemberCount(memberCount: number, comparison = ""): boolean {
  const [, operator = "==", limit] =
    /^(==|[<>]=?)?(\d+)$/.exec(comparison) ?? [];
  if (limit === undefined) return false;
  if (memberCount === Number(limit)) return operator.includes("=");
  return operator.includes(memberCount < Number(limit) ? "<" : ">");
}

function matchesCondition(subject: RuleSubject, condition: PushCondition) {
  const { event, ownDisplayName } = subject;
  const { key = "", value } = condition;
  const property = getProperty(event, key);
  switch (condition.kind) {
    case "event_match":
      return matchesGlob(event, key, condition.pattern);
    case "event_property_is":
      return property === value;
    case "event_property_contains":
      return Array.isArray(property) && property.includes(value);
    case "contains_display_name":
      return ownDisplayName
        ? matchesPattern(event, BODY_KEY, escapeRegExp(ownDisplayName))
        : false;
    case "room_member_count":
      return matchesMemberCount(subject.memberCount, condition.is);
    case "sender_notification_permission":
      return subject.canSenderNotifyRoom;
    default:
      return false;
  }
}

function matchesRule(
  subject: RuleSubject,
  kind: keyof PushRules,
  rule: PushRule
): boolean {
  const { event } = subject;
  if (kind === "content") return matchesGlob(event, BODY_KEY, rule.pattern);
  if (kind === "room") return rule.rule_id === event.room_id;
  if (kind === "sender") return rule.rule_id === event.sender;
  return rule.conditions.every(condition =>
    matchesCondition(subject, condition)
  );
}

/** The outcome of the first enabled rule that matches. Null if none does. */
export function evaluatePushRules(
  rules: PushRules,
  subject: RuleSubject
): { kind: keyof PushRules; notifies: boolean } | null {
  for (const kind of RULE_KINDS) {
    const rule = rules[kind].find(
      candidate => candidate.enabled && matchesRule(subject, kind, candidate)
    );
    if (rule) return { kind, notifies: rule.actions.includes("notify") };
  }
  return null;
}
