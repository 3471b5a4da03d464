import { amara, ana, dad, jonas, mira, mum } from "./people";
import type { DirectThread } from "./types";

/** People with the same phone number on several networks. */
export const mergedThreads: DirectThread[] = [
  {
    contact: mira,
    tag: "m.favourite",
    unreadCount: 2,
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 9, time: "20:12" },
        messages: [
          [mira, "Serious question. Lisbon in May?"],
          [ana, "Is that even a question"],
          [mira, "I'm asking for the days off tomorrow before I lose my nerve"],
          [ana, "Do it. I'll warn my aunt, she'll want to feed us"]
        ]
      },
      {
        network: "telegram",
        start: { daysAgo: 1, time: "17:41" },
        messages: [
          [mira, "Found a flat in Alfama. Tiny kitchen, huge terrace"],
          [ana, "Who needs a kitchen. Book it!"]
        ]
      },
      {
        network: "whatsapp",
        start: { minutesAgo: 95 },
        messages: [
          [mira, "Booked! 14 to 19 May 🎉"],
          [ana, "Amazing. I'll sort the train to Sintra"],
          [ana, "Dinner this week to plan the rest?"]
        ]
      },
      {
        network: "signal",
        start: { minutesAgo: 4 },
        messages: [
          [mira, "Yes! The ramen place by the canal?"],
          [mira, "I can get us a table for 7:30 🍜"]
        ]
      }
    ],
    replies: [
      [mira, "Perfect, booking it now"],
      [mira, "Bring the guidebook, mine is from 2014"],
      [mira, "Haha deal 😄"]
    ]
  },
  {
    contact: jonas,
    conversations: [
      {
        network: "signal",
        start: { daysAgo: 3, time: "18:20" },
        messages: [
          [jonas, "What's the code for the bike shed again?"],
          [ana, "Gate code 4821. Same as the last five times ❤️"],
          [jonas, "In my defence it's dark", { reactions: [[ana, "😂"]] }],
          [jonas, "And the Wi-Fi password?", { redaction: "disappeared" }],
          [ana, "It's on the fridge", { redaction: "disappeared" }]
        ]
      },
      {
        network: "whatsapp",
        start: { minutesAgo: 31 },
        messages: [
          [jonas, "At the market. Do we need anything?"],
          [ana, "Lemons, and the good bread if there's any left"],
          [jonas, "Got the last loaf. A man is glaring at me"],
          [ana, "My hero 🥖"]
        ]
      }
    ],
    replies: [
      [jonas, "Home in ten"],
      [jonas, "I may also have bought a plant"],
      [jonas, "❤️"]
    ]
  },
  {
    contact: amara,
    unreadCount: 1,
    conversations: [
      {
        network: "gmessages",
        start: { daysAgo: 12, time: "09:05" },
        messages: [
          [amara, "Could you read my cover letter? Be brutal"],
          [ana, "Cut the first paragraph. The rest is really good"]
        ]
      },
      {
        network: "signal",
        start: { daysAgo: 4, time: "13:48" },
        messages: [
          [amara, "Final interview in ten minutes and my hands are ice"],
          [ana, "You know this stuff better than they do. Go!"]
        ]
      },
      {
        network: "telegram",
        start: { minutesAgo: 47 },
        messages: [[amara, "I GOT THE JOB!! Drinks are on me 🥂"]]
      }
    ],
    replies: [
      [amara, "Thank you!! Still shaking"],
      [amara, "I start on the 1st"],
      [amara, "Couldn't have done it without your red pen"]
    ]
  },
  {
    contact: mum,
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 6, time: "11:30" },
        messages: [
          [ana, "How much rice goes in your arroz doce?"],
          [mum, "Enough"],
          [ana, "Mum."],
          [
            mum,
            "One cup. A litre of milk, lemon peel, and don't walk away from the pan"
          ]
        ]
      },
      {
        network: "gmessages",
        start: { minutesAgo: 142 },
        messages: [
          [mum, "Did the parcel arrive?"],
          [ana, "Just now! The scarf is beautiful"],
          [mum, "Wear it, I've seen your forecast 🧣"]
        ]
      }
    ],
    replies: [
      [mum, "Good. Are you eating properly?"],
      [mum, "Call me when you have a minute, nothing urgent"],
      [mum, "Beijinhos 😘"]
    ]
  },
  {
    contact: dad,
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 8, time: "16:02" },
        messages: [
          [ana, "The kitchen tap is dripping again"],
          [dad, "It's the washer. Don't call anyone, I'll bring my tools"]
        ]
      },
      {
        network: "sms",
        start: { daysAgo: 1, time: "18:14" },
        messages: [
          [dad, "Tickets bought. Train gets in at 11:42 on the 23rd"],
          [ana, "I'll be on the platform!"],
          [dad, "No need. But thank you. Dad"]
        ]
      }
    ],
    replies: [
      [dad, "OK 👍"],
      [dad, "Your mother says hello"]
    ]
  }
];
