import { Router, type Response } from "express";
// These stay real when a test replaces the global timers.
import { clearTimeout, setTimeout } from "node:timers";
import { z } from "zod";
import { authenticateRequest, authenticateOwner } from "../authentication";
import { MatrixError, NotFoundError } from "../errors";
import type { Store } from "../store";
import { formatToken, tokenSchema } from "../store/stream";
import { buildUpdates } from "../sync/build-updates";
import type { SyncContext } from "../sync/context";
import { parseFilterJson, syncFilterSchema } from "../sync/filter";
import type { SyncResponse } from "../sync/types";

const syncQuerySchema = z.object({
  since: tokenSchema.default(0),
  timeout: z.coerce.number().default(0),
  filter: z.string().default("{}")
});

/** Aborts after `timeoutMs`, or when the connection closes. */
function createLongPollSignal(
  response: Response,
  timeoutMs: number
): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  response.on("close", () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

async function waitForSyncResponse(
  context: SyncContext,
  signal: AbortSignal
): Promise<SyncResponse> {
  const { stream } = context.store;
  const { device } = context.requester;
  for (;;) {
    const updates = buildUpdates(context);
    const response = {
      ...updates,
      next_batch: formatToken(stream.position),
      device_one_time_keys_count: device?.countOneTimeKeys() ?? {},
      device_unused_fallback_key_types:
        device?.getUnusedFallbackAlgorithms() ?? []
    };
    if (updates || !(await stream.waitForChange(signal))) return response;
  }
}

export function createSyncRoutes(store: Store): Router {
  const router = Router();
  const uploadedFilters = new Map<string, unknown>();
  const sentMemberEventIdsByClient = new Map<string, Set<string>>();

  function getUploadedFilter(filterId: string): unknown {
    if (!uploadedFilters.has(filterId))
      throw new MatrixError(400, "M_INVALID_PARAM", "No such filter");
    return uploadedFilters.get(filterId);
  }

  router.post("/user/:userId/filter", (request, response) => {
    authenticateOwner(store, request);
    const filterId = String(uploadedFilters.size);
    uploadedFilters.set(filterId, request.body);
    response.json({ filter_id: filterId });
  });

  router.get("/user/:userId/filter/:filterId", (request, response) => {
    authenticateOwner(store, request);
    const filter = uploadedFilters.get(request.params.filterId);
    if (!filter) throw new NotFoundError("No such filter");
    response.json(filter);
  });

  router.get("/sync", async (request, response) => {
    const requester = authenticateRequest(store, request);
    const {
      since,
      timeout,
      filter: filterParameter
    } = syncQuerySchema.parse(request.query);
    const filter = syncFilterSchema.parse(
      filterParameter.startsWith("{")
        ? parseFilterJson(filterParameter)
        : getUploadedFilter(filterParameter)
    );

    requester.device?.acknowledgeInbox(since);
    if (since === 0) sentMemberEventIdsByClient.delete(requester.clientId);
    const sentMemberEventIds =
      sentMemberEventIdsByClient.get(requester.clientId) ?? new Set();
    sentMemberEventIdsByClient.set(requester.clientId, sentMemberEventIds);

    const context = { store, requester, filter, since, sentMemberEventIds };
    response.json(
      await waitForSyncResponse(
        context,
        createLongPollSignal(response, timeout)
      )
    );
  });

  return router;
}
