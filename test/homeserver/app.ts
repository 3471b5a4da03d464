import cors from "cors";
import express, { type Express } from "express";
import { handleError, MatrixError } from "./errors";
import { createAccountDataRoutes } from "./routes/account-data";
import { createCrossSigningRoutes } from "./routes/cross-signing";
import { createDeviceRoutes } from "./routes/devices";
import { createDiscoveryRoutes } from "./routes/discovery";
import { createEphemeralRoutes } from "./routes/ephemeral";
import { createHistoryRoutes } from "./routes/history";
import { createKeyBackupRoutes } from "./routes/key-backup";
import { createKeyRoutes } from "./routes/keys";
import { createLoginRoutes } from "./routes/login";
import { createMediaRoutes } from "./routes/media";
import { createMembershipRoutes } from "./routes/membership";
import { createProfileRoutes } from "./routes/profile";
import { createPushRuleRoutes } from "./routes/push-rules";
import { createPusherRoutes } from "./routes/pushers";
import { createSendRoutes } from "./routes/send";
import { createSsoRoutes } from "./routes/sso";
import { createStateRoutes } from "./routes/state";
import { createSyncRoutes } from "./routes/sync";
import { createToDeviceRoutes } from "./routes/to-device";
import type { Store } from "./store";

export function createApp(store: Store): Express {
  const app = express().disable("etag");
  app.use(cors());
  app.use(
    createDiscoveryRoutes(store),
    createSsoRoutes(store),
    createMediaRoutes(store)
  );
  app.use(
    "/_matrix/client/v3",
    // Synapse parses a body as JSON whatever its content type is.
    express.json({ type: () => true, limit: "50mb" }),
    createLoginRoutes(store),
    createSyncRoutes(store),
    createSendRoutes(store),
    createHistoryRoutes(store),
    createStateRoutes(store),
    createMembershipRoutes(store),
    createEphemeralRoutes(store),
    createProfileRoutes(store),
    createAccountDataRoutes(store),
    createPushRuleRoutes(store),
    createPusherRoutes(store),
    createDeviceRoutes(store),
    createToDeviceRoutes(store),
    createKeyRoutes(store),
    createCrossSigningRoutes(store),
    createKeyBackupRoutes(store)
  );
  app.use(() => {
    throw new MatrixError(404, "M_UNRECOGNIZED", "Unrecognized request");
  });
  app.use(handleError);
  return app;
}
