import { drawPortrait } from "../avatars/portrait";
import type { Person } from "./types";

interface AddressBookEntry extends Pick<Person, "name" | "avatar"> {
  phoneNumbers: string[];
}

/** The people without a chat whose numbers the demo's bridges find. */
export const reachablePeople: Person[] = [
  { name: "Lucas Ferreira", phoneNumber: "+4915550000030" },
  { name: "Noor de Vries", phoneNumber: "+4915550000011" }
];

/** The address book of the preview's device. */
export const addressBookEntries: AddressBookEntry[] = [
  {
    name: "Inês Costa",
    phoneNumbers: ["0155 50000020", "+49 155 5000 0021"],
    avatar: drawPortrait({
      background: "#CDE7C4",
      skin: "#D9A27A",
      hair: "#4A2C22",
      shirt: "#B4473A",
      hairStyle: "bob"
    })
  },
  { name: "Lucas Ferreira", phoneNumbers: ["+49 155 50000030"] },
  { name: "Noor de Vries", phoneNumbers: ["0049 155 50000011"] },
  { name: "Pizzeria Da Nino", phoneNumbers: ["030 23125042"] }
];
