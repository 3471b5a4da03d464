import { expectError, getBodies } from "../../contract/fixtures";
import { signIn } from "../../contract/test-client";
import { registerCleanup } from "../../support/cleanup";
import { waitUntil } from "../../support/wait-until";
import { ApiClient } from "../api-client";
import { startHomeserver } from "../start-homeserver";
import { errorResponses } from "./error-responses";

const CONNECTION_ERROR = /socket hang up|ECONNRESET/;

const account = { username: "ana", password: "secret" };
const sendRoute = { method: "PUT", path: "/send/" } as const;

async function startWithRoom() {
  const homeserver = await startHomeserver({ accounts: [account] });
  registerCleanup(homeserver.close);
  const client = await signIn(homeserver.baseUrl, account);
  const member = await client.createRoom();
  const getStoredTexts = async () => getBodies(await member.getEvents());
  return {
    homeserver,
    faults: homeserver.faults,
    client,
    member,
    getStoredTexts
  };
}

test("an injected response replaces the given number of requests", async () => {
  const { faults, member, getStoredTexts } = await startWithRoom();
  faults.respond({ ...sendRoute, times: 2 }, errorResponses.rateLimited(50));

  await expectError(member.sendText("1"), 429, "M_LIMIT_EXCEEDED");
  await expectError(member.sendText("2"), 429, "M_LIMIT_EXCEEDED");
  await member.sendText("3");

  expect(await getStoredTexts()).toEqual(["3"]);
});

test("a dropped request is not handled", async () => {
  const { faults, member, getStoredTexts } = await startWithRoom();
  faults.dropRequest(sendRoute);

  await expect(member.sendText("hello")).rejects.toThrow(CONNECTION_ERROR);

  expect(await getStoredTexts()).toEqual([]);
});

test("a request whose response is dropped is handled", async () => {
  const { faults, member, getStoredTexts } = await startWithRoom();
  faults.dropResponse(sendRoute);

  await expect(member.sendText("hello")).rejects.toThrow(CONNECTION_ERROR);

  expect(await getStoredTexts()).toEqual(["hello"]);
});

test("a held response arrives only after its release", async () => {
  const { faults, member, getStoredTexts } = await startWithRoom();
  const heldResponse = faults.holdResponse(sendRoute);
  const onResponse = jest.fn();
  const request = member.sendText("hello").then(onResponse);

  await heldResponse.handled;
  expect(await getStoredTexts()).toEqual(["hello"]);
  expect(onResponse).not.toHaveBeenCalled();

  heldResponse.release();
  await request;
  expect(onResponse).toHaveBeenCalled();
});

test("becoming unreachable resets an open long-poll", async () => {
  const { homeserver, faults, client } = await startWithRoom();
  await client.sync();
  const longPoll = client.sync({}, 30_000);
  await waitUntil(() =>
    expect(homeserver.findRequests({ path: "/sync" })).toHaveLength(2)
  );

  faults.setReachable(false);

  await expect(longPoll).rejects.toThrow(CONNECTION_ERROR);
});

test("requests fail until the server is reachable again", async () => {
  const { faults, member, getStoredTexts } = await startWithRoom();

  faults.setReachable(false);
  await expect(member.sendText("lost")).rejects.toThrow(CONNECTION_ERROR);
  faults.setReachable(true);
  await member.sendText("stored");

  expect(await getStoredTexts()).toEqual(["stored"]);
});

test("faults do not apply to the internal URL", async () => {
  const { homeserver, faults } = await startWithRoom();
  const internalApi = new ApiClient({ baseUrl: homeserver.internalUrl });

  faults.setReachable(false);

  expect(await internalApi.get("/_matrix/client/versions")).toHaveProperty(
    "versions"
  );
});

test("the log includes a request that a fault stopped", async () => {
  const { homeserver, faults, member } = await startWithRoom();
  faults.respond(sendRoute, errorResponses.internalError);

  await expectError(member.sendText("hello"), 500, "M_UNKNOWN");

  expect(homeserver.findRequests(sendRoute)).toMatchObject([
    { path: expect.stringContaining(member.roomId), body: { body: "hello" } }
  ]);
});
