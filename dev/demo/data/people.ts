import { drawPortrait } from "../avatars/portrait";
import { scenes } from "../avatars/scenes";
import type { Person } from "./types";

/** The owner of the demo account. */
export const ana: Person = {
  name: "Ana Ribeiro",
  avatar: drawPortrait({
    background: "#A8DDD0",
    skin: "#E3AC86",
    hair: "#3B2620",
    shirt: "#E4725B",
    hairStyle: "bun",
    hasEarrings: true
  })
};

export const mira: Person = {
  name: "Mira Lindqvist",
  phoneNumber: "+4915550000001",
  avatar: drawPortrait({
    background: "#FFD9A0",
    skin: "#F6CDB0",
    hair: "#B5502B",
    shirt: "#28666E",
    hairStyle: "long"
  })
};

export const jonas: Person = {
  name: "Jonas Weber",
  phoneNumber: "+4915550000002",
  avatar: drawPortrait({
    background: "#B5D4F4",
    skin: "#EFC09C",
    hair: "#6B4428",
    shirt: "#2F3E6B",
    hairStyle: "quiff",
    hasBeard: true
  })
};

export const amara: Person = {
  name: "Amara Okafor",
  phoneNumber: "+4915550000003",
  avatar: drawPortrait({
    background: "#F9B8A8",
    skin: "#99603F",
    hair: "#231815",
    shirt: "#F2B63D",
    hairStyle: "afro",
    hasEarrings: true
  })
};

export const mum: Person = {
  name: "Mum",
  phoneNumber: "+4915550000004",
  avatar: drawPortrait({
    background: "#D5C6EF",
    skin: "#E8B793",
    hair: "#77727D",
    shirt: "#A63D62",
    hairStyle: "bob",
    hasGlasses: true
  })
};

export const dad: Person = {
  name: "Dad",
  phoneNumber: "+4915550000005",
  avatar: drawPortrait({
    background: "#C6E0B0",
    skin: "#DDA47C",
    hair: "#8D8A88",
    shirt: "#3D6B4F",
    hairStyle: "receding",
    hasBeard: true,
    hasGlasses: true
  })
};

export const tomas: Person = {
  name: "Tomás",
  phoneNumber: "+4915550000006",
  avatar: drawPortrait({
    background: "#FBE08A",
    skin: "#E0A67E",
    hair: "#2E201B",
    shirt: "#C8553D",
    hairStyle: "curls"
  })
};

export const layla: Person = {
  name: "ليلى حداد",
  phoneNumber: "+4915550000007",
  avatar: drawPortrait({
    background: "#F8D3DC",
    skin: "#DDA783",
    hair: "#2F7F86",
    shirt: "#1F4F5A",
    hairStyle: "headscarf"
  })
};

export const priya: Person = {
  name: "Priya Nair",
  avatar: drawPortrait({
    background: "#BFE6F2",
    skin: "#BD8058",
    hair: "#1E1719",
    shirt: "#6B4FA3",
    hairStyle: "long",
    hasGlasses: true
  })
};

export const kwame: Person = {
  name: "Kwame Mensah",
  username: "kwame",
  avatar: drawPortrait({
    background: "#FFC98B",
    skin: "#8A5536",
    hair: "#1E1715",
    shirt: "#1B6FA0",
    hairStyle: "cropped",
    hasBeard: true
  })
};

export const yuki: Person = {
  name: "Yuki Tanaka",
  phoneNumber: "+4915550000008",
  avatar: scenes.cat
};

export const sofia: Person = {
  name: "Sofia Marchetti",
  phoneNumber: "+4915550000010"
};
export const noor: Person = {
  name: "Noor de Vries",
  phoneNumber: "+4915550000011"
};
export const henrik: Person = {
  name: "Henrik Olsen",
  phoneNumber: "+4915550000012"
};
export const landlady: Person = {
  name: "Dr. Maria-Theresia von Hohenberg-Lichtenstein (Property Management)",
  phoneNumber: "+4915550000013"
};
export const bikeShop: Person = {
  name: "Spoke & Chain",
  phoneNumber: "+4915550000014"
};
export const dentist: Person = {
  name: "Parkside Dental",
  phoneNumber: "+4915550000015"
};
export const daniel: Person = { name: "Daniel Brandt" };
export const oskar: Person = { name: "Oskar Nowak" };
export const elif: Person = { name: "Elif Demir", username: "elif" };
export const clara: Person = { name: "Clara" };
