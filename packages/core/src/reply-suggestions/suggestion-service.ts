import { z } from "zod";
import type { TimelineService } from "../messages";
import type { PreferenceService, SecretStore } from "../preferences";
import type { Logger } from "../runtime";
import { requestSuggestions } from "./chat-api";
import { testConnection } from "./connection-test";
import { formatConversation } from "./conversation";
import type { AiServer, ReplySuggestionService } from "./types";

export const AI_KEY_SECRET = "aiApiKey";

/** The keychain and the preferences cannot change atomically, so a key names its endpoint. */
const storedKeySchema = z.object({ endpoint: z.string(), apiKey: z.string() });

interface SuggestionDependencies {
  timeline: TimelineService;
  preferences: PreferenceService;
  secretStore: SecretStore;
  logger: Logger;
}

export function createReplySuggestionService({
  timeline,
  preferences,
  secretStore,
  logger
}: SuggestionDependencies): ReplySuggestionService {
  async function readApiKey(endpoint: string) {
    const secret = await secretStore.getSecret(AI_KEY_SECRET);
    if (secret === null) return "";
    const storedKey = storedKeySchema.parse(JSON.parse(secret));
    return storedKey.endpoint === endpoint ? storedKey.apiKey : "";
  }

  async function getServer(): Promise<AiServer | null> {
    const { aiEndpoint, aiModel } = preferences.getValue();
    if (aiEndpoint === null) return null;
    const apiKey = await readApiKey(aiEndpoint);
    return { endpoint: aiEndpoint, model: aiModel, apiKey };
  }

  return {
    settings: preferences,
    getServer,
    testConnection,
    setEnabled: aiEnabled => preferences.updatePreferences({ aiEnabled }),

    async saveServer({ endpoint, model, apiKey }) {
      await secretStore.setSecret(
        AI_KEY_SECRET,
        JSON.stringify({ endpoint, apiKey })
      );
      preferences.updatePreferences({ aiEndpoint: endpoint, aiModel: model });
    },

    async deleteServer() {
      await secretStore.deleteSecret(AI_KEY_SECRET);
      preferences.updatePreferences({
        aiEnabled: false,
        aiEndpoint: null,
        aiModel: ""
      });
    },

    async getConversation(threadId) {
      const { messages } = await timeline.getTimelinePage(threadId, null);
      return formatConversation(messages);
    },

    async fetchSuggestions(conversation, signal) {
      try {
        const server = await getServer();
        if (!server || !preferences.getValue().aiEnabled) return [];
        return await requestSuggestions(server, conversation, signal);
      } catch (error) {
        if (!signal.aborted) logger.warn("replySuggestions.failed", error);
        return [];
      }
    }
  };
}
