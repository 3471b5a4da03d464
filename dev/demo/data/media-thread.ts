import { custardTarts, sardineSticker } from "../media/close-ups";
import { riverSunset, rooftops, tram } from "../media/landscapes";
import { ana, jonas, mira, tomas } from "./people";
import type { GroupThread } from "./types";

const TICKET_LINES = [
  "Lisboa Rossio to Sintra",
  "16 May, 09:11",
  "3 adults, return"
];

export const mediaThread: GroupThread = {
  name: "Lisbon in May",
  avatar: `<g transform="translate(-14 -52) scale(.217)">${tram.shapes}</g>`,
  members: [tomas, mira, jonas],
  conversations: [
    {
      network: "whatsapp",
      start: { daysAgo: 2, time: "16:20" },
      messages: [
        [tomas, "Went scouting for you"],
        [
          tomas,
          "",
          {
            attachment: {
              kind: "photo",
              fileName: "IMG_4102.png",
              picture: tram
            }
          }
        ],
        [
          tomas,
          "Research. Very tiring",
          {
            attachment: {
              kind: "photo",
              fileName: "IMG_4107.png",
              picture: custardTarts
            }
          }
        ],
        [
          mira,
          "",
          {
            attachment: {
              kind: "sticker",
              fileName: "Sardine in love",
              picture: sardineSticker
            }
          }
        ]
      ]
    },
    {
      network: "whatsapp",
      start: { daysAgo: 2, time: "18:41" },
      messages: [
        [
          tomas,
          "",
          {
            attachment: {
              kind: "video",
              fileName: "river-sunset.mp4",
              poster: riverSunset,
              durationMs: 6000
            }
          }
        ],
        [
          ana,
          "The view from my aunt's terrace last summer",
          {
            attachment: {
              kind: "photo",
              fileName: "IMG_2281.png",
              picture: rooftops
            }
          }
        ],
        [
          jonas,
          "",
          {
            attachment: {
              kind: "pdf",
              fileName: "Sintra train times.pdf",
              lines: TICKET_LINES
            }
          }
        ]
      ]
    }
  ],
  replies: [[mira, "Is it May yet"]]
};
