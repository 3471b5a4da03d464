import type { LocalNotification } from "@sheaf/core/notifications";
import { Platform } from "react-native";
import notifyKit, { EventType } from "react-native-notify-kit";
import validateAndroid from "react-native-notify-kit/dist/validators/validateAndroidNotification";
import validateCategory from "react-native-notify-kit/dist/validators/validateIOSCategory";
import validateIos from "react-native-notify-kit/dist/validators/validateIOSNotification";
import { createLocalNotifications } from ".";

jest.mock("react-native-notify-kit", () =>
  jest.requireActual("react-native-notify-kit/jest-mock")
);

const library = jest.mocked(notifyKit);

const ALERT: LocalNotification = {
  id: "alert:1",
  channel: "alerts",
  title: "Signal is disconnected",
  body: "Reconnect it."
};

const REPLY_ACTION = {
  id: "reply",
  title: "Reply on Signal",
  hasInput: true,
  choices: ["OK", "On my way"],
  targetId: "!room"
};

function createConversation(text: string, isGroup = false): LocalNotification {
  return {
    id: "conversation:!room",
    channel: "messages",
    title: "Mira",
    subtitle: "Signal",
    body: text,
    url: "sheaf://room/!room",
    data: { replyRoomId: "!room" },
    actions: [REPLY_ACTION, { id: "markRead", title: "Mark read" }],
    conversation: {
      isGroup,
      avatarUri: "file:///avatar.png",
      messages: [{ senderName: "Mira", text, ts: 1_800_000_000_000 }]
    }
  };
}

async function displayOn(
  system: "android" | "ios",
  notification: LocalNotification
) {
  jest.replaceProperty(Platform, "OS", system);
  await createLocalNotifications().showNotification(notification);
  return library.displayNotification.mock.lastCall![0];
}

test("Android offers an input's choices, but no generated replies", async () => {
  const { android } = await displayOn("android", createConversation("Hello"));

  expect(android?.actions?.[0]?.input).toEqual({
    choices: ["OK", "On my way"],
    allowGeneratedReplies: false
  });
});

describe.each([
  ["an alert", ALERT],
  ["a direct chat", createConversation("Hello")],
  ["a group", createConversation("Hello", true)],
  ["a silent update", { ...createConversation("Hello"), isSilent: true }]
])("the library accepts %s", (_, notification) => {
  test("on Android", async () => {
    const { android } = await displayOn("android", notification);

    expect(validateAndroid(android).channelId).toBe(notification.channel);
  });

  test("on iOS", async () => {
    const { ios } = await displayOn("ios", notification);
    const [categories] = library.setNotificationCategories.mock.lastCall!;

    expect(categories.map(validateCategory)).toMatchObject([
      { id: validateIos(ios).categoryId }
    ]);
  });
});

test("markup in a message stays text on Android", async () => {
  const notification = createConversation("<b>a</b> & b\nc");

  const { android } = await displayOn("android", notification);

  expect(android?.style).toMatchObject({
    messages: [{ text: "&#60;b&#62;a&#60;/b&#62; &#38; b<br>c" }]
  });
});

test("a new iOS category keeps the actions of an earlier one", async () => {
  await displayOn("ios", createConversation("Hello"));
  const [earlierCategories] = library.setNotificationCategories.mock.lastCall!;
  library.getNotificationCategories.mockResolvedValueOnce(earlierCategories);

  await displayOn("ios", ALERT);

  expect(library.setNotificationCategories).toHaveBeenLastCalledWith([
    ...earlierCategories,
    { id: "[]", actions: [] }
  ]);
});

test("a reply in the background carries its notification's room", async () => {
  const notification = await displayOn("android", createConversation("Hello"));
  const listener = jest.fn();
  createLocalNotifications().onResponse(listener);
  const [handleEvent] = library.onBackgroundEvent.mock.lastCall!;

  await handleEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: "reply" }, input: "Yes" }
  });

  expect(listener.mock.calls).toMatchObject([
    [
      {
        actionId: "reply",
        input: "Yes",
        notification: { data: { replyRoomId: "!room" } }
      }
    ]
  ]);
});

test("replies to different rooms share no press action on Android", async () => {
  const getPressActionId = async (targetId: string) => {
    const { android } = await displayOn("android", {
      ...createConversation("Hello"),
      actions: [{ ...REPLY_ACTION, targetId }]
    });
    return android?.actions?.[0]?.pressAction.id;
  };

  expect(await getPressActionId("!signal")).not.toBe(
    await getPressActionId("!whatsapp")
  );
});

test("a scheduled notification has its time and actions", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await createLocalNotifications().scheduleNotification(
    createConversation("Hello"),
    1_900_000_000_000
  );

  expect(library.createTriggerNotification.mock.lastCall).toMatchObject([
    {
      android: {
        actions: [{ title: "Reply on Signal" }, { title: "Mark read" }]
      }
    },
    { timestamp: 1_900_000_000_000 }
  ]);
});
