import {
  createCalendarText,
  createWhatsAppEventContent,
  formatCalendarTime,
  sendCalendarFile,
  sendLocation,
  sendPoll,
  sendVote
} from "../../../test/bridges/card-messages";
import { resolveTimestamp } from "../relative-time";
import { ana, jonas, noor, tomas } from "./people";
import type { CardSender, GroupThread } from "./types";

const getFutureTs = (nowTs: number, daysAhead: number, time: string) =>
  resolveTimestamp({ daysAgo: -daysAhead, time }, nowTs);

const sendMarketEvent: CardSender = ({ member, text, timestamp }) => {
  const content = createWhatsAppEventContent({
    titleHtml: text,
    start: new Date(getFutureTs(timestamp, 6, "10:00")).toISOString(),
    paragraphsHtml: [
      "Location: Maybachufer",
      "Bring bags. The cheese stall only takes cash."
    ]
  });
  return member.sendEvent("m.room.message", content, { timestamp });
};

const sendMenuPoll: CardSender = async ({
  member,
  text,
  timestamp,
  getMember
}) => {
  const pollId = await sendPoll(
    member,
    { question: text, options: ["Dumplings", "Paella", "Tacos"] },
    { timestamp }
  );
  await sendVote(getMember(noor), pollId, ["Dumplings"], { timestamp });
  await sendVote(getMember(jonas), pollId, ["Dumplings"], { timestamp });
  await sendVote(getMember(tomas), pollId, ["Paella"], { timestamp });
  return pollId;
};

const sendAddress: CardSender = ({ member, text, timestamp }) =>
  sendLocation(member, "geo:52.49362,13.42871", text, { timestamp });

const sendSupperInvite: CardSender = ({
  member,
  text,
  timestamp,
  uploader
}) => {
  const calendarText = createCalendarText("REQUEST", [
    "UID:supper@example.org",
    "ORGANIZER:mailto:noor@example.org",
    `SUMMARY:${text}`,
    "LOCATION:Noor's kitchen",
    "DESCRIPTION:Ring twice. Recipes are at https://example.org/supper",
    `DTSTART:${formatCalendarTime(getFutureTs(timestamp, 6, "19:00"))}`,
    "DURATION:PT3H"
  ]);
  return sendCalendarFile(uploader, member, calendarText, { timestamp });
};

/** Has a WhatsApp event, a poll, a location and an .ics invite. */
export const cardThread: GroupThread = {
  name: "Supper club",
  members: [noor, jonas, tomas],
  conversations: [
    {
      network: "whatsapp",
      start: { daysAgo: 1, time: "16:20" },
      messages: [
        [jonas, "Market run", { sendCard: sendMarketEvent }],
        [tomas, "What are we cooking?", { sendCard: sendMenuPoll }],
        [ana, "Whose kitchen are we ruining this time?"],
        [
          noor,
          "Noor's kitchen\nPflügerstraße 12, third floor",
          { sendCard: sendAddress }
        ],
        [noor, "Supper at Noor's", { sendCard: sendSupperInvite }]
      ]
    }
  ]
};
