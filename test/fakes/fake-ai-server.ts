import cors from "cors";
import express from "express";
import { listenOnLoopback } from "../homeserver/listener";

export const SUGGESTED_REPLIES = [
  "Sounds good!",
  "What time?",
  "Sorry, I can't"
];

export interface AiRequest {
  path: string;
  headers: Record<string, unknown>;
  body?: { model: string; messages: { content: string }[] };
}

export interface FakeAiServer {
  url: string;
  requests: AiRequest[];
  settings: {
    models: string[];
    /** Null if none is required. */
    apiKey: string | null;
    completionStatus: number;
    completion: string;
    isResponding: boolean;
  };
  close(): Promise<void>;
}

/** The two routes of the OpenAI API that the app calls, with a fixed answer. */
export async function startFakeAiServer(): Promise<FakeAiServer> {
  const requests: AiRequest[] = [];
  const settings: FakeAiServer["settings"] = {
    models: ["nomic-embed-text", "llama3.2:3b", "qwen2.5:7b"],
    apiKey: null,
    completionStatus: 200,
    completion: JSON.stringify(SUGGESTED_REPLIES),
    isResponding: true
  };

  const app = express().use(cors(), express.json());
  app.use(({ path, headers, body }, response, next) => {
    requests.push({ path, headers, body });
    if (
      settings.apiKey &&
      headers.authorization !== `Bearer ${settings.apiKey}`
    )
      response.status(401).json({ error: { message: "Invalid API key" } });
    else if (settings.isResponding) next();
  });
  app.get("/v1/models", (_request, response) => {
    response.json({
      object: "list",
      data: settings.models.map(id => ({ id, object: "model" }))
    });
  });
  app.post("/v1/chat/completions", (_request, response) => {
    const message = { role: "assistant", content: settings.completion };
    response
      .status(settings.completionStatus)
      .json({ choices: [{ index: 0, message }] });
  });

  return { ...(await listenOnLoopback(app)), requests, settings };
}
