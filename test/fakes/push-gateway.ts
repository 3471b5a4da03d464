import cors from "cors";
import express from "express";
import { listenOnLoopback } from "../homeserver/listener";

const NOTIFY_PATH = "/_matrix/push/v1/notify";

export interface PushGateway {
  endpoint: string;
  /** False imitates an ntfy server without `base-url`. */
  supportsMatrix: boolean;
  /** The request bodies that it has received, oldest first. */
  payloads: string[];
  close(): Promise<void>;
}

/** A loopback push server that, like ntfy, passes each request body on unchanged. */
export async function startPushGateway(
  deliverPayload: (payload: string) => void
): Promise<PushGateway> {
  const app = express().use(cors(), express.text({ type: () => true }));
  const listener = await listenOnLoopback(app);
  const gateway: PushGateway = {
    endpoint: `${listener.url}/upAbCdEf123456?up=1`,
    supportsMatrix: true,
    payloads: [],
    close: () => listener.close()
  };

  app.get(NOTIFY_PATH, (_request, response) => {
    if (gateway.supportsMatrix)
      response.json({ unifiedpush: { gateway: "matrix" } });
    else response.sendStatus(500);
  });
  app.post(NOTIFY_PATH, (request, response) => {
    const payload = String(request.body);
    gateway.payloads.push(payload);
    deliverPayload(payload);
    response.json({ rejected: [] });
  });
  return gateway;
}
