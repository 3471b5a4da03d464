import { signal } from "./signal";
import { telegram } from "./telegram";
import { whatsapp } from "./whatsapp";

export const networkEmulations = { whatsapp, signal, telegram };

export type EmulatedNetwork = keyof typeof networkEmulations;

export { LOGIN_VALUES } from "./login-steps";
export type { NetworkEmulation, Person } from "./types";
