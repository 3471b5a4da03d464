import type { DemoNetwork, DirectThread, Person } from "./types";

function createThread(
  contact: Person,
  network: DemoNetwork,
  daysAgo: number,
  text: string
): DirectThread {
  return {
    contact,
    conversations: [
      {
        network,
        start: { daysAgo, time: "17:20" },
        messages: [[contact, text]]
      }
    ]
  };
}

/** People who resemble another thread without matching it exactly. */
export const suggestedThreads: DirectThread[] = [
  createThread(
    { name: "Oskar Nowak", phoneNumber: "+4915550000022" },
    "signal",
    31,
    "Trying Signal for a while. Same me!"
  ),
  createThread(
    { name: "Sofía M." },
    "telegram",
    33,
    "Here's the channel with the concert dates"
  ),
  createThread(
    { name: "+49 155 50000012" },
    "whatsapp",
    36,
    "Henrik here, my other phone is being repaired"
  ),
  // Only the address book links these two.
  createThread(
    { name: "Nês", phoneNumber: "+4915550000020" },
    "whatsapp",
    38,
    "Lunch next week?"
  ),
  createThread(
    { name: "Costa Studio", phoneNumber: "+4915550000021" },
    "signal",
    40,
    "The prints are ready to collect"
  )
];
