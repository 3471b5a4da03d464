import type { Session, SessionManager } from "@sheaf/core/session";
import { StoreClosedError } from "@sheaf/core/storage";
import moment from "moment";

/** A number as well as a name, so that nothing is scheduled for a real account's contact. */
const DEMO_CONTACTS = {
  amara: { name: "Amara Okafor", phoneNumber: "+4915550000003" },
  jonas: { name: "Jonas Weber", phoneNumber: "+4915550000002" },
  mum: { name: "Mum", phoneNumber: "+4915550000004" }
};

/** An item without a `body` is a reminder on the contact's latest text. */
const DEMO_ITEMS = [
  {
    contact: DEMO_CONTACTS.amara,
    daysAhead: 1,
    hour: 8,
    body: "Good luck at the interview! Call me the minute you're out"
  },
  {
    contact: DEMO_CONTACTS.amara,
    daysAhead: 1,
    hour: 18,
    body: "So? How did it go?"
  },
  {
    contact: DEMO_CONTACTS.mum,
    daysAhead: 4,
    hour: 9,
    body: "Happy birthday, Mum! 🎂 The parcel should arrive before lunch"
  },
  { contact: DEMO_CONTACTS.jonas, daysAhead: 1, hour: 9 },
  { contact: DEMO_CONTACTS.mum, daysAhead: 2, hour: 17 }
];

/** A contact's number and merged rooms can arrive after the first sync. Null if no chat has the name. */
async function waitForThread(
  { threads, changes }: Session,
  { name, phoneNumber }: { name: string; phoneNumber: string }
) {
  const inbox = await threads.getInboxPage(null);
  const row = inbox.threads.find(({ title }) => title === name);
  if (!row) return null;
  for (;;) {
    const nextChange = new Promise<void>(resolve => {
      const unsubscribe = changes.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
    const thread = await threads.getThread(row.id);
    if (thread?.rooms.some(room => room.handle === phoneNumber)) return thread;
    await nextChange;
  }
}

async function addDemoItems(session: Session) {
  const { timeline, scheduledMessages, reminders } = session;
  for (const { contact, daysAhead, hour, body } of DEMO_ITEMS) {
    const thread = await waitForThread(session, contact);
    if (!thread) continue;

    const dueTs = moment({ hour }).add(daysAhead, "days").valueOf();
    if (body) {
      await scheduledMessages.scheduleMessage({
        roomId: thread.replyRoute.roomId,
        body,
        sendAt: dueTs
      });
    } else {
      const { messages } = await timeline.getTimelinePage(thread.id, null);
      const message = messages.find(
        ({ kind, direction }) => kind === "text" && direction === "inbound"
      );
      if (message?.eventId)
        await reminders.setReminder({
          ...message,
          eventId: message.eventId,
          remindAt: dueTs
        });
    }
  }
}

/** The homeserver cannot seed these, because they exist only on the device. */
export function addDemoItemsAfterSignIn({ state }: SessionManager): void {
  let wasSignedOut = false;
  state.subscribe(currentState => {
    if (currentState.status === "signedIn" && wasSignedOut) {
      const { session } = currentState;
      const unsubscribe = session.sync.status.subscribe(({ phase }) => {
        if (phase !== "live") return;
        unsubscribe();
        addDemoItems(session).catch((error: unknown) => {
          // The session can end before the last item is added.
          if (!(error instanceof StoreClosedError)) throw error;
        });
      });
    }
    wasSignedOut = currentState.status === "signedOut";
  });
}
