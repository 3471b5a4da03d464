import { screen } from "@testing-library/react-native";
import { renderSignedInApp } from "../screens/support";
import { openThread } from "../screens/support/chat";
import { startTestDeployment } from "../support";
import { recordRequestUrls } from "../support/request-recorder";

test("on a default install a thread shows no suggestions, and only the homeserver is contacted", async () => {
  const { homeserver, account, bridges } = await startTestDeployment();
  const { contact } = await bridges.signal.createDirectChat({ name: "Mira" });
  await contact.sendText("Lunch tomorrow?");
  const urls = recordRequestUrls();
  const platform = await renderSignedInApp(homeserver, account);

  await openThread("Mira");
  await screen.findByLabelText(/^Mira, Lunch tomorrow/);
  platform.clock.advanceTime(5000);
  await contact.sendText("Or dinner?");
  await screen.findByLabelText(/^Mira, Or dinner/);

  expect(screen.queryByLabelText(/^Suggested reply/)).toBeNull();
  // The fake bridge runs in this process too, and uses the internal URL.
  const appUrls = urls.filter(url => !url.startsWith(homeserver.internalUrl));
  expect(new Set(appUrls.map(url => new URL(url).origin))).toEqual(
    new Set([homeserver.baseUrl])
  );
  expect(
    appUrls.filter(url => !/\/(_matrix|\.well-known)\//.test(url))
  ).toEqual([]);
});
