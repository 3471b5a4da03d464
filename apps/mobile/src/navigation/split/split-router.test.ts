import {
  CommonActions,
  StackActions,
  type Route
} from "@react-navigation/native";
import { createSplitRouter } from "./split-router";

const TABS = { key: "tabs", name: "Tabs" };
const ARCHIVED = { key: "archived", name: "Archived" };
const THREAD = { key: "thread", name: "Thread", params: { threadId: "!a" } };
const CONTACT = { key: "contact", name: "Contact" };

const router = createSplitRouter({});
const options = {
  routeNames: ["Tabs", "Archived", "Thread", "Contact"],
  routeParamList: {},
  routeGetIdList: {}
};

function applyAction(
  routes: Route<string>[],
  source: string,
  action: Parameters<typeof router.getStateForAction>[1]
) {
  const state = router.getRehydratedState({ routes }, options);
  return router.getStateForAction(state, { ...action, source }, options)
    ?.routes;
}

test("a tab replaces the detail with a new route", () => {
  const params = { threadId: "!b" };
  const action = CommonActions.navigate("Thread", params);

  const routes = applyAction([TABS, THREAD, CONTACT], "inbox-tab", action);

  expect(routes).toMatchObject([TABS, { name: "Thread", params }]);
  expect(routes?.[1]?.key).not.toBe(THREAD.key);
});

test("another message of the open thread reuses its route", () => {
  const params = { threadId: "!a", eventId: "$1" };
  const action = CommonActions.navigate("Thread", params);

  const routes = applyAction([TABS, THREAD, CONTACT], "inbox-tab", action);

  expect(routes).toEqual([TABS, { ...THREAD, params }]);
});

test("a detail screen opens its destination above itself", () => {
  const action = CommonActions.navigate("Contact");

  const routes = applyAction([TABS, THREAD], THREAD.key, action);

  expect(routes).toMatchObject([TABS, THREAD, { name: "Contact" }]);
});

test("a screen is not reused for another recipient", () => {
  const params = { threadId: "!b" };
  const action = CommonActions.navigate("Thread", params);

  const routes = applyAction([TABS, CONTACT, THREAD], CONTACT.key, action);

  expect(routes).toMatchObject([TABS, CONTACT, THREAD, { params }]);
});

test("selecting a tab reuses the tabs", () => {
  const params = { screen: "Bridges" };
  const action = CommonActions.navigate("Tabs", params);

  const routes = applyAction([TABS, THREAD], "inbox-tab", action);

  expect(routes).toEqual([{ ...TABS, params }]);
});

test("a covered screen replaces itself, not the thread above it", () => {
  const action = StackActions.replace("Archived");

  const routes = applyAction([TABS, CONTACT, THREAD], CONTACT.key, action);

  expect(routes).toMatchObject([TABS, { name: "Archived" }, THREAD]);
});

test("going back from a list also closes the detail", () => {
  const action = CommonActions.goBack();

  const routes = applyAction([TABS, ARCHIVED, THREAD], ARCHIVED.key, action);

  expect(routes).toEqual([TABS]);
});

test("a screen that was replaced cannot close its replacement", () => {
  const routes = applyAction(
    [TABS, THREAD],
    CONTACT.key,
    CommonActions.goBack()
  );

  expect(routes).toEqual([TABS, THREAD]);
});
