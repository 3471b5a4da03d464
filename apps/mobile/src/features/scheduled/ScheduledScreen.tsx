import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListPaneConnectionBanner } from "../../components/ConnectionBanner";
import {
  BannerSlot,
  LargeHeader,
  Screen,
  SegmentedControl,
  StackHeader
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { ReminderList } from "./list/ReminderList";
import { ScheduledMessageList } from "./list/ScheduledMessageList";
import type { ScheduleListName } from "./list/ScheduleList";

function ScheduleLists({ threadId }: { threadId?: string }) {
  const { t } = useTranslation();
  const [listName, setListName] = useState<ScheduleListName>("messages");
  return (
    <>
      <BannerSlot>
        <SegmentedControl
          segments={[
            { value: "messages", label: t("scheduled.messages.title") },
            { value: "reminders", label: t("scheduled.reminders.title") }
          ]}
          selectedValue={listName}
          onSelect={setListName}
        />
      </BannerSlot>
      {listName === "messages" ? (
        <ScheduledMessageList threadId={threadId} />
      ) : (
        <ReminderList threadId={threadId} />
      )}
    </>
  );
}

export function ScheduledScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeHeader title={t("scheduled.title")} />
      <ListPaneConnectionBanner />
      <ScheduleLists />
    </Screen>
  );
}

/** The tab's lists, limited to one thread. */
export function ThreadScheduleScreen({
  route,
  navigation
}: RootScreenProps<"ThreadSchedule">) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader
        title={t("scheduled.threadTitle")}
        onBack={() => navigation.goBack()}
      />
      <ScheduleLists threadId={route.params.threadId} />
    </Screen>
  );
}
