import { Router, type Request } from "express";
import { authenticateRequest } from "../authentication";
import { NotFoundError } from "../errors";
import type { Store } from "../store";
import {
  pushRuleBodySchema,
  pushRuleKindSchema,
  readPushRules,
  writePushRules
} from "../store/push-rules";

const RULE_PATH = "/pushrules/global/:kind/:ruleId";

function resolveRule(
  store: Store,
  request: Request<{ kind: string; ruleId: string }>
) {
  const { accountData } = authenticateRequest(store, request).user;
  const kind = pushRuleKindSchema.parse(request.params.kind);
  const rules = readPushRules(accountData);
  const rule = rules[kind].find(
    ({ rule_id }) => rule_id === request.params.ruleId
  );
  const otherRules = rules[kind].filter(candidate => candidate !== rule);
  return { accountData, kind, rules, rule, otherRules };
}

export function createPushRuleRoutes(store: Store): Router {
  const router = Router();

  router.get("/pushrules", (request, response) => {
    const { user } = authenticateRequest(store, request);
    response.json({ global: readPushRules(user.accountData) });
  });

  router.get(RULE_PATH, (request, response) => {
    const { rule } = resolveRule(store, request);
    if (!rule) throw new NotFoundError("Push rule not found");
    response.json(rule);
  });

  router.put(RULE_PATH, (request, response) => {
    const { accountData, kind, rules, otherRules } = resolveRule(
      store,
      request
    );
    const rule = {
      ...pushRuleBodySchema.parse(request.body),
      rule_id: request.params.ruleId,
      default: false,
      enabled: true
    };
    writePushRules(accountData, { ...rules, [kind]: [rule, ...otherRules] });
    response.json({});
  });

  router.delete(RULE_PATH, (request, response) => {
    const { accountData, kind, rules, rule, otherRules } = resolveRule(
      store,
      request
    );
    if (!rule) throw new NotFoundError("Push rule not found");
    writePushRules(accountData, { ...rules, [kind]: otherRules });
    response.json({});
  });

  return router;
}
