export { app } from "./app";
export { common } from "./common";
export { composer } from "./composer";
export { connection } from "./connection";
export { inbox } from "./inbox";
export { networks } from "./networks";
export { thread } from "./thread";
