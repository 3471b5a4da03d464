import type { TimelineService } from "../messages";
import type { PreferenceService, SecretStore } from "../preferences";
import type { Logger } from "../runtime";
import { requestSuggestions } from "./chat-api";
import { testConnection } from "./connection-test";
import { formatConversation } from "./conversation";
import type { AiServer, ReplySuggestionService } from "./types";

export const AI_KEY_SECRET = "aiApiKey";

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
  async function getServer(): Promise<AiServer | null> {
    const { aiEndpoint, aiModel } = preferences.getValue();
    if (aiEndpoint === null) return null;
    const apiKey = (await secretStore.getSecret(AI_KEY_SECRET)) ?? "";
    return { endpoint: aiEndpoint, model: aiModel, apiKey };
  }

  return {
    settings: preferences,
    getServer,
    testConnection,
    setEnabled: aiEnabled => preferences.updatePreferences({ aiEnabled }),

    async saveServer({ endpoint, model, apiKey }) {
      if (apiKey === "") await secretStore.deleteSecret(AI_KEY_SECRET);
      else await secretStore.setSecret(AI_KEY_SECRET, apiKey);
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
