import {
  ana,
  bikeShop,
  clara,
  daniel,
  dentist,
  elif,
  henrik,
  kwame,
  landlady,
  layla,
  oskar,
  priya,
  sofia,
  yuki
} from "./people";
import type { DirectThread } from "./types";

/** People on a single network. */
export const directThreads: DirectThread[] = [
  {
    contact: priya,
    conversations: [
      {
        network: "mattermost",
        start: { daysAgo: 2, time: "10:15" },
        messages: [
          [priya, "Got 15 minutes to look at the checkout flow?"],
          [ana, "After standup, sure"]
        ]
      },
      {
        network: "mattermost",
        start: { minutesAgo: 78 },
        messages: [
          [ana, "New prototype is up. Three steps instead of five"],
          [priya, "Just clicked through it"],
          [priya, "So much clearer. Let's ship it"]
        ]
      }
    ],
    replies: [
      [priya, "Sounds good, I'll update the ticket"],
      [priya, "In a call, back in 20"]
    ]
  },
  {
    contact: kwame,
    conversations: [
      {
        network: "matrix",
        start: { daysAgo: 5, time: "21:10" },
        messages: [
          [ana, "Could I borrow your 35mm for Lisbon?"],
          [kwame, "Of course. It focuses a bit close, you'll get used to it"]
        ]
      },
      {
        network: "matrix",
        start: { minutesAgo: 188 },
        messages: [
          [kwame, "The scans from the lake came back"],
          [ana, "And?? Did the foggy ones work"],
          [kwame, "Best roll I've shot all year 📷"]
        ]
      }
    ],
    replies: [
      [kwame, "I'll print you the one with the jetty"],
      [kwame, "Darkroom next week?"]
    ]
  },
  {
    contact: yuki,
    conversations: [
      {
        network: "telegram",
        start: { daysAgo: 1, time: "20:26" },
        messages: [
          [yuki, "Any chance you could feed Miso while I'm in Osaka?"],
          [ana, "Happily. Half a tin, twice a day?"],
          [yuki, "Yes. He will tell you it's a whole tin. He is lying"],
          [yuki, "ありがとう! Key is with Noor 🐈"]
        ]
      }
    ],
    replies: [
      [yuki, "You're the best"],
      [yuki, "Bringing you back the matcha biscuits"]
    ]
  },
  {
    contact: layla,
    unreadCount: 1,
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 1, time: "15:03" },
        messages: [
          [layla, "مرحبا آنا! كيف حالك؟"],
          [ana, "بخير، شكرًا! أتدرّب كل يوم"],
          [layla, "ممتاز 👏 لغتك تتحسّن بسرعة"],
          [ana, "متى الدرس القادم؟"],
          [layla, "يوم الثلاثاء الساعة 6 في Café Luna. لا تنسي الكتاب!"]
        ]
      }
    ],
    replies: [
      [layla, "تمام، إلى اللقاء!"],
      [layla, "أحسنتِ 🌟"]
    ]
  },
  {
    contact: bikeShop,
    conversations: [
      {
        network: "gmessages",
        start: { daysAgo: 2, time: "14:37" },
        messages: [
          [
            bikeShop,
            "Hi Ana, your bike is ready. New chain and brake pads, €58 in total."
          ],
          [ana, "Great, I'll pick it up before 6"]
        ]
      }
    ],
    replies: [[bikeShop, "Thanks! We're open until 7."]]
  },
  {
    contact: dentist,
    conversations: [
      {
        network: "sms",
        start: { daysAgo: 3, time: "09:00" },
        messages: [
          [
            dentist,
            "Reminder: your check-up with Dr. Albrecht is on the 28th at 08:45. Reply YES to confirm."
          ],
          [ana, "YES"],
          [dentist, "Thank you, your appointment is confirmed."]
        ]
      }
    ]
  },
  {
    contact: sofia,
    conversations: [
      {
        network: "signal",
        start: { daysAgo: 4, time: "22:48" },
        messages: [
          [sofia, "Home safe. Thanks for tonight, I needed that"],
          [ana, "Any time. You left your umbrella btw"],
          [sofia, "Keep it hostage so we have to do it again"]
        ]
      }
    ],
    replies: [
      [sofia, "How is my umbrella doing"],
      [sofia, "Next one's at mine 🍝"]
    ]
  },
  {
    contact: landlady,
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 5, time: "08:21" },
        messages: [
          [
            landlady,
            "Dear Ms Ribeiro,\n\nthe radiators will be serviced on the 19th between 8:00 and 12:00. Please make sure that someone is at home, or leave a key with a neighbour.\n\nKind regards"
          ],
          [ana, "Thanks for letting me know, I'll be in"]
        ]
      }
    ],
    replies: [[landlady, "Noted, thank you."]]
  },
  {
    contact: daniel,
    conversations: [
      {
        network: "mattermost",
        start: { daysAgo: 8, time: "16:44" },
        messages: [
          [daniel, "Where do the new icons live?"],
          [ana, "https://design.example.org/library/icons"],
          [daniel, "Found them, thanks 🙏"]
        ]
      }
    ],
    replies: [[daniel, "On it"]]
  },
  {
    contact: clara,
    conversations: [
      {
        network: "whatsapp",
        start: { daysAgo: 11, time: "12:09" },
        messages: [
          [clara, "Hi! Is the oak desk still available?"],
          [ana, "It is. Third floor, no lift, just so you know"],
          [clara, "I'll bring a strong friend 💪"]
        ]
      }
    ],
    replies: [[clara, "It fits perfectly, thanks again!"]]
  },
  {
    contact: oskar,
    tag: "m.lowpriority",
    conversations: [
      {
        network: "telegram",
        start: { daysAgo: 16, time: "19:31" },
        messages: [
          [oskar, "Your bowls are out of the kiln. The blue one is a stunner"],
          [ana, "And the teapot?"],
          [oskar, "Let's focus on the blue one"]
        ]
      }
    ],
    replies: [[oskar, "The studio's open late this week, come by"]]
  },
  {
    contact: elif,
    tag: "m.lowpriority",
    conversations: [
      {
        network: "matrix",
        start: { daysAgo: 22, time: "10:52" },
        messages: [
          [
            elif,
            "Would you give a short talk at the next meetup? 15 min, friendly crowd"
          ],
          [ana, "Terrifying. Yes"]
        ]
      }
    ],
    replies: [[elif, "You're on second, right after the pizza"]]
  },
  {
    contact: henrik,
    isEncrypted: true,
    conversations: [
      {
        network: "signal",
        start: { daysAgo: 34, time: "17:18" },
        messages: [
          [ana, "Happy birthday Henrik! 🎂"],
          [
            henrik,
            "Thank you! Forty feels a lot like thirty-nine with a sore knee"
          ]
        ]
      }
    ],
    replies: [[henrik, "Good to hear from you! Coffee soon?"]]
  }
];
