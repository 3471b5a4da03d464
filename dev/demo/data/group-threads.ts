import { scenes } from "../avatars/scenes";
import {
  amara,
  ana,
  dad,
  daniel,
  elif,
  henrik,
  jonas,
  kwame,
  mira,
  mum,
  noor,
  oskar,
  priya,
  sofia,
  tomas,
  yuki
} from "./people";
import type { GroupThread } from "./types";

export const groupThreads: GroupThread[] = [
  {
    name: "Weekend hikers",
    avatar: scenes.mountains,
    members: [henrik, sofia, jonas, mira, oskar],
    leavingMembers: [oskar],
    unreadCount: 4,
    conversations: [
      {
        network: "signal",
        start: { daysAgo: 1, time: "18:05" },
        messages: [
          [henrik, "Two options: lake loop, 12 km, or the ridge, 18 km"],
          [sofia, "Which one ends at cake"],
          [henrik, "The ridge"],
          [
            ana,
            "Then it's the ridge",
            {
              replyTo: "Which one ends at cake",
              reactions: [
                [sofia, "🍰"],
                [mira, "🍰"],
                [henrik, "👍"]
              ]
            }
          ]
        ]
      },
      {
        network: "signal",
        start: { minutesAgo: 17 },
        messages: [
          [henrik, "Forecast says cold and clear ☀️"],
          [
            jonas,
            "There's a train at 8:21",
            {
              editedText:
                "There's a train at 8:12, we'd be walking by half nine"
            }
          ],
          [
            mira,
            "I'm in. Ana Ribeiro ring me at 7",
            {
              mentions: ana,
              reactions: [
                [ana, "😂"],
                [jonas, "😂"],
                [sofia, "⏰"]
              ]
            }
          ],
          [sofia, "I'll bring the big thermos"]
        ]
      }
    ],
    replies: [
      [henrik, "That makes five of us 🥾"],
      [sofia, "Platform 4, don't be late"],
      [jonas, "I've got the group ticket"]
    ]
  },
  {
    name: "Ribeiro family",
    tag: "m.favourite",
    avatar: scenes.sailboat,
    members: [mum, dad, tomas],
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 7, time: "19:22" },
        messages: [
          [mum, "Avó turns 90 in June. Nobody make other plans"],
          [tomas, "Is it a surprise?"],
          [dad, "Weather Cascais tomorrow", { redaction: "deleted" }],
          [mum, "She has already chosen the restaurant"]
        ]
      },
      {
        network: "whatsapp",
        start: { minutesAgo: 116 },
        messages: [
          [dad, "The boat is back in the water"],
          [tomas, "On purpose this time?"],
          [ana, "😂😂"],
          [dad, "I am not taking questions"]
        ]
      }
    ],
    replies: [
      [mum, "Be nice to your father"],
      [tomas, "Seconded"],
      [dad, "👍"]
    ]
  },
  {
    name: "Design team",
    members: [priya, daniel],
    unreadCount: 3,
    conversations: [
      {
        network: "mattermost",
        start: { daysAgo: 1, time: "11:02" },
        messages: [
          [priya, "Five of six testers finished checkout without help"],
          [ana, "What tripped up the sixth?"],
          [
            priya,
            "The voucher field. He went looking for a voucher and never came back"
          ]
        ]
      },
      {
        network: "mattermost",
        start: { minutesAgo: 236 },
        messages: [
          [daniel, "Dark mode is on staging: https://staging.example.com"],
          [
            priya,
            "Looks great. Before we ship:\n1. Charts need more contrast\n2. Logo fixed",
            {
              html: "<p>Looks great. <b>Before we ship:</b></p><ol><li>Charts need <i>more</i> contrast</li><li><del>Logo</del> fixed</li></ol>"
            }
          ],
          [
            daniel,
            "Agreed, added it to the review. One line in theme.css",
            {
              html: '<blockquote>Charts need more contrast</blockquote><p>Agreed, added it to <a href="https://code.example.com/reviews/482">the review</a>. One line in <code>theme.css</code></p><pre><code>--chart-grid: #3b4a54;</code></pre>'
            }
          ]
        ]
      }
    ],
    replies: [
      [priya, "+1"],
      [daniel, "Good catch, fixing it now"]
    ]
  },
  {
    name: "Book club",
    isMuted: true,
    avatar: scenes.books,
    members: [amara, yuki, oskar],
    unreadCount: 6,
    conversations: [
      {
        network: "telegram",
        start: { daysAgo: 1, time: "21:14" },
        messages: [
          [ana, "Chapter 12. Nobody tell me anything"],
          [amara, "Oh you sweet thing"],
          [
            yuki,
            "I missed my stop when [Spoiler]",
            {
              html: "I missed my stop when <span data-mx-spoiler>the sister turned up</span>"
            }
          ],
          [oskar, "has bought the book", { msgtype: "m.emote" }],
          [amara, "That's progress, Oskar"],
          [yuki, "My place on the 26th?"],
          [amara, "Works for me. No spoilers till then 🤐"]
        ]
      }
    ],
    replies: [
      [yuki, "Wait until you get to the letter"],
      [oskar, "Page 9 and going strong"]
    ]
  },
  {
    name: "Lindenstraße 14",
    avatar: scenes.houses,
    members: [noor, yuki, jonas],
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 2, time: "17:56" },
        messages: [
          [noor, "I have three parcels here and none of them are mine"],
          [ana, "The heavy one is ours, sorry! Coming down"],
          [yuki, "If one is meowing, that's not a parcel"]
        ]
      }
    ],
    replies: [[noor, "I'm in all evening, just knock"]]
  },
  {
    name: "Self-hosting",
    members: [elif, kwame],
    conversations: [
      {
        network: "matrix",
        start: { daysAgo: 6, time: "22:03" },
        messages: [
          [elif, "Upgrading the server, back in five", { msgtype: "m.notice" }],
          [kwame, "Famous last words"],
          [ana, "Did you test the backup?"],
          [elif, "Done, all green. And yes, I tested the backup"]
        ]
      }
    ],
    replies: [
      [elif, "Uptime is looking good so far"],
      [kwame, "Don't jinx it"]
    ]
  }
];
