import { Router } from "express";
import { authenticateOwner } from "../authentication";
import { NotFoundError } from "../errors";
import { jsonObjectSchema } from "../schemas";
import type { Store } from "../store";
import type { User } from "../store/users";
import type { JsonObject } from "../types";

const ACCOUNT_DATA_PATH = "/user/:userId{/rooms/:roomId}/account_data/:type";
const TAG_PATH = "/user/:userId/rooms/:roomId/tags/:tag";

function readTags(user: User, roomId: string): JsonObject {
  return jsonObjectSchema.parse(
    user.accountData.get({ type: "m.tag", roomId })?.tags ?? {}
  );
}

function writeTags(user: User, roomId: string, tags: JsonObject): void {
  user.accountData.set({ type: "m.tag", roomId }, { tags });
}

export function createAccountDataRoutes(store: Store): Router {
  const router = Router();

  router.get(ACCOUNT_DATA_PATH, (request, response) => {
    const content = authenticateOwner(store, request).accountData.get(
      request.params
    );
    if (!content) throw new NotFoundError("Account data not found");
    response.json(content);
  });

  router.put(ACCOUNT_DATA_PATH, (request, response) => {
    const user = authenticateOwner(store, request);
    user.accountData.set(request.params, jsonObjectSchema.parse(request.body));
    response.json({});
  });

  router.get("/user/:userId/rooms/:roomId/tags", (request, response) => {
    const user = authenticateOwner(store, request);
    response.json({ tags: readTags(user, request.params.roomId) });
  });

  router.put(TAG_PATH, (request, response) => {
    const user = authenticateOwner(store, request);
    const { roomId, tag } = request.params;
    writeTags(user, roomId, {
      ...readTags(user, roomId),
      [tag]: jsonObjectSchema.parse(request.body)
    });
    response.json({});
  });

  router.delete(TAG_PATH, (request, response) => {
    const user = authenticateOwner(store, request);
    const { roomId, tag } = request.params;
    const tags = readTags(user, roomId);
    delete tags[tag];
    writeTags(user, roomId, tags);
    response.json({});
  });

  return router;
}
