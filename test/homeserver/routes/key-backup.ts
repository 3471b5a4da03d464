import { Router } from "express";
import { z } from "zod";
import { authenticateRequest } from "../authentication";
import { MatrixError, NotFoundError } from "../errors";
import type { Store } from "../store";
import {
  backedUpKeySchema,
  backupInfoSchema,
  KeyBackup
} from "../store/key-backup";
import type { User } from "../store/users";

const KEYS_PATH = "/room_keys/keys{/:roomId{/:sessionId}}";

const versionQuerySchema = z.object({ version: z.string() });

const keysSchema = z.object({
  rooms: z.record(
    z.string(),
    z.object({ sessions: z.record(z.string(), backedUpKeySchema) })
  )
});

/** The path parameters, which select all keys, one room's keys or one session's key. */
interface KeyScope {
  roomId?: string;
  sessionId?: string;
}

/** Without `version`, returns the current backup. */
function getBackup({ keyBackups }: User, version?: string): KeyBackup {
  const backup = keyBackups.findLast(
    candidate =>
      !candidate.isDeleted &&
      (version === undefined || candidate.version === version)
  );
  if (!backup) throw new NotFoundError("No backup found");
  return backup;
}

function getWritableBackup(user: User, version: string): KeyBackup {
  const currentBackup = getBackup(user);
  if (getBackup(user, version) !== currentBackup) {
    // Contrary to the specification, Synapse reports the requested version as current_version.
    throw new MatrixError(
      403,
      "M_WRONG_ROOM_KEYS_VERSION",
      "Wrong room_keys version",
      { current_version: version }
    );
  }
  return currentBackup;
}

function parseUploadedKeys(body: unknown, { roomId, sessionId }: KeyScope) {
  const roomBody = sessionId ? { sessions: { [sessionId]: body } } : body;
  return keysSchema.parse(roomId ? { rooms: { [roomId]: roomBody } } : body);
}

function readKeys({ rooms }: KeyBackup, { roomId, sessionId }: KeyScope) {
  if (!roomId) return { rooms };
  const sessions = rooms[roomId]?.sessions ?? {};
  if (!sessionId) return { sessions };
  if (!sessions[sessionId]) throw new NotFoundError("No room_keys found");
  return sessions[sessionId];
}

export function createKeyBackupRoutes(store: Store): Router {
  const router = Router();

  router.post("/room_keys/version", (request, response) => {
    const { keyBackups } = authenticateRequest(store, request).user;
    const version = String(keyBackups.length + 1);
    keyBackups.push(
      new KeyBackup(version, backupInfoSchema.parse(request.body))
    );
    response.json({ version });
  });

  router.get("/room_keys/version{/:version}", (request, response) => {
    const { user } = authenticateRequest(store, request);
    const backup = getBackup(user, request.params.version);
    response.json({
      ...backup.info,
      ...backup.getStatus(),
      version: backup.version
    });
  });

  router.put("/room_keys/version/:version", (request, response) => {
    const { user } = authenticateRequest(store, request);
    getBackup(user, request.params.version).info = backupInfoSchema.parse(
      request.body
    );
    response.json({});
  });

  router.delete("/room_keys/version/:version", (request, response) => {
    const { user } = authenticateRequest(store, request);
    getBackup(user, request.params.version).isDeleted = true;
    response.json({});
  });

  router.put(KEYS_PATH, (request, response) => {
    const { user } = authenticateRequest(store, request);
    const backup = getWritableBackup(
      user,
      versionQuerySchema.parse(request.query).version
    );
    const { rooms } = parseUploadedKeys(request.body, request.params);
    for (const [roomId, { sessions }] of Object.entries(rooms)) {
      for (const [sessionId, key] of Object.entries(sessions))
        backup.addKey(roomId, sessionId, key);
    }
    response.json(backup.getStatus());
  });

  router.get(KEYS_PATH, (request, response) => {
    const { user } = authenticateRequest(store, request);
    const backup = getBackup(
      user,
      versionQuerySchema.parse(request.query).version
    );
    response.json(readKeys(backup, request.params));
  });

  return router;
}
