import { Router, type Response } from "express";
// These stay real when a test replaces the global timers.
import { clearTimeout, setTimeout } from "node:timers";
import { z } from "zod";
import { authenticate, authenticateOwner } from "../authentication";
import { MatrixError } from "../errors";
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
  for (;;) {
    const updates = buildUpdates(context);
    const response = { ...updates, next_batch: formatToken(stream.position) };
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

  router.get("/sync", async (request, response) => {
    const requester = authenticate(store, request);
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
