import type { KnownNetwork } from "@sheaf/core/bridges";
import { darkColors, lightColors, type Colors } from "./colors";

export type TileTint =
  "blue" | "orange" | "green" | "cyan" | "amber" | "purple";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
  networkColors: Record<KnownNetwork, string>;
  tileColors: Record<TileTint, { glyph: string; background: string }>;
}

export const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  networkColors: {
    whatsapp: "#0F7A3B",
    signal: "#3B45FD",
    telegram: "#0B6FA4",
    gmessages: "#1765CC",
    mattermost: "#0058CC",
    sms: "#8A5A00",
    matrix: "#111B21"
  },
  tileColors: {
    blue: { glyph: "#1765CC", background: "#E8F1FF" },
    orange: { glyph: "#C2410C", background: "#FFF0EB" },
    green: { glyph: "#1E8238", background: "#EBFFF4" },
    cyan: { glyph: "#0B6FA4", background: "#E8F6FF" },
    amber: { glyph: "#9A5200", background: "#FFF4E5" },
    purple: { glyph: "#7C3AED", background: "#F4EEFF" }
  }
};

export const darkTheme: Theme = {
  scheme: "dark",
  colors: darkColors,
  networkColors: {
    whatsapp: "#25D366",
    signal: "#9DA3FF",
    telegram: "#54BDF0",
    gmessages: "#8AB4F8",
    mattermost: "#7FB0FF",
    sms: "#F5C451",
    matrix: "#E9EDEF"
  },
  tileColors: {
    blue: { glyph: "#4F8CFF", background: "#4F8CFF33" },
    orange: { glyph: "#FF7A59", background: "#FF7A5933" },
    green: { glyph: "#59C18A", background: "#59C18A33" },
    cyan: { glyph: "#3FB6FF", background: "#3FB6FF33" },
    amber: { glyph: "#FFA940", background: "#FFA94033" },
    purple: { glyph: "#A874FF", background: "#A874FF33" }
  }
};
