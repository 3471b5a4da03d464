import { z } from "zod";
import type { ClientEvent, JsonObject } from "../types";
import type { AccountData } from "./account-data";

/** In the order of evaluation. */
export const pushRuleKindSchema = z.enum([
  "override",
  "content",
  "room",
  "sender",
  "underride"
]);

const conditionSchema = z.looseObject({
  kind: z.string(),
  key: z.string().optional(),
  pattern: z.string().optional()
});

export const pushRuleBodySchema = z.object({
  actions: z.array(z.unknown()),
  conditions: z.array(conditionSchema).optional(),
  pattern: z.string().optional()
});

const pushRuleSchema = pushRuleBodySchema.extend({
  rule_id: z.string(),
  default: z.boolean(),
  enabled: z.boolean()
});

const pushRulesSchema = z.record(pushRuleKindSchema, z.array(pushRuleSchema));

type Condition = z.infer<typeof conditionSchema>;
type PushRule = z.infer<typeof pushRuleSchema>;
export type PushRules = z.infer<typeof pushRulesSchema>;

const accountDataKey = { type: "m.push_rules" };

function createDefaultRule(
  ruleId: string,
  key: string,
  pattern: string,
  actions: string[]
): PushRule {
  return {
    rule_id: ruleId,
    default: true,
    enabled: true,
    conditions: [{ kind: "event_match", key, pattern }],
    actions
  };
}

/** Those of the specification's default rules that decide whether a message notifies. */
export const defaultPushRules: PushRules = {
  override: [
    createDefaultRule(
      ".m.rule.suppress_notices",
      "content.msgtype",
      "m.notice",
      []
    ),
    createDefaultRule(
      ".m.rule.suppress_edits",
      "content.m\\.relates_to.rel_type",
      "m.replace",
      []
    )
  ],
  content: [],
  room: [],
  sender: [],
  underride: [
    createDefaultRule(".m.rule.message", "type", "m.room.message", ["notify"]),
    createDefaultRule(".m.rule.encrypted", "type", "m.room.encrypted", [
      "notify"
    ])
  ]
};

export function readPushRules(accountData: AccountData): PushRules {
  return pushRulesSchema.parse(accountData.get(accountDataKey)?.global);
}

export function writePushRules(
  accountData: AccountData,
  rules: PushRules
): void {
  accountData.set(accountDataKey, { global: rules });
}

/** `path` is separated by dots; a backslash escapes a dot within a name. */
function getProperty(event: ClientEvent, path: string): unknown {
  return path
    .split(/(?<!\\)\./)
    .map(name => name.replaceAll("\\.", "."))
    .reduce<unknown>(
      (value, name) => (value as JsonObject | undefined)?.[name],
      event
    );
}

/** Supports only `event_match` without wildcards; any other condition is false. */
function matchesCondition(
  event: ClientEvent,
  { kind, key = "", pattern }: Condition
): boolean {
  return kind === "event_match" && getProperty(event, key) === pattern;
}

/** Skips `sender` rules, which Synapse stores but never matches, and `content` rules. */
export function shouldNotify(rules: PushRules, event: ClientEvent): boolean {
  const matchesConditions = ({ conditions = [] }: PushRule) =>
    conditions.every(condition => matchesCondition(event, condition));
  const firstMatch = [
    ...rules.override.filter(matchesConditions),
    ...rules.room.filter(rule => rule.rule_id === event.room_id),
    ...rules.underride.filter(matchesConditions)
  ].find(rule => rule.enabled);
  return firstMatch?.actions.includes("notify") ?? false;
}
