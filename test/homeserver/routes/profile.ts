import { Router } from "express";
import { authenticateOwner } from "../authentication";
import { NotFoundError } from "../errors";
import { appendJoinEvent } from "../rooms/membership";
import { jsonObjectSchema } from "../schemas";
import type { Store } from "../store";

const memberEventFields = ["displayname", "avatar_url"];

/** As in Synapse's default configuration, reading a profile needs no access token. */
export function createProfileRoutes(store: Store): Router {
  const router = Router();

  router.get("/profile/:userId", (request, response) => {
    response.json(store.users.get(request.params.userId).profile);
  });

  router.get("/profile/:userId/:field", (request, response) => {
    const { userId, field } = request.params;
    const value = store.users.get(userId).profile[field];
    if (value === undefined && !memberEventFields.includes(field))
      throw new NotFoundError("Profile field was not found");
    response.json({ [field]: value });
  });

  router.put("/profile/:userId/:field", (request, response) => {
    const user = authenticateOwner(store, request);
    const { field } = request.params;
    user.profile[field] = jsonObjectSchema.parse(request.body)[field];
    if (memberEventFields.includes(field)) {
      for (const room of store.rooms.values()) {
        if (room.getMembership(user.userId) === "join")
          appendJoinEvent(room, user);
      }
    }
    response.json({});
  });

  return router;
}
