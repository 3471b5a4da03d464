import { screen, waitFor } from "@testing-library/react-native";
import type { Deployment } from "../bridges";
import {
  createTestAppPlatform,
  fillField,
  pressButton,
  renderSignedInApp
} from "../screens/support";
import { getListIndex } from "../screens/support/chat";
import { readEvaluationSet } from "../search/evaluation-set";
import { nodeEmbedder } from "../search/node-embedder";
import { startTestDeployment } from "../support";

const TARGET_TEXT = "let's eat Friday";
const OTHER_MESSAGE_COUNT = 200;
const INDEXING_TIMEOUT_MS = 150_000;

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startTestDeployment();
  const { contact } = await deployment.bridges.signal.createDirectChat({
    name: "Mira"
  });
  const otherTexts = readEvaluationSet()
    .messages.map(message => message.text)
    .filter(text => text !== TARGET_TEXT)
    .slice(0, OTHER_MESSAGE_COUNT);
  for (const text of [TARGET_TEXT, ...otherTexts]) await contact.sendText(text);
});

test(
  `after indexing with the real model, "dinner plans" ranks "${TARGET_TEXT}" first`,
  async () => {
    await renderSignedInApp(deployment.homeserver, deployment.account, {
      ...createTestAppPlatform(),
      embedder: nodeEmbedder
    });
    await pressButton("Search");
    await pressButton("Index now");
    await waitFor(
      () => expect(screen.queryAllByText(/^Indexing \d+%$/).length).toBe(0),
      {
        timeout: INDEXING_TIMEOUT_MS,
        interval: 500
      }
    );

    await fillField("Search all chats", "dinner plans");

    const result = await screen.findByLabelText(
      new RegExp(`^Mira, Signal, ${TARGET_TEXT}, Similar meaning`)
    );
    expect(getListIndex(result)).toBe(0);
  },
  2 * INDEXING_TIMEOUT_MS
);
