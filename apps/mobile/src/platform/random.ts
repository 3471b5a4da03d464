import { randomBytes } from "react-native-quick-crypto";

export function createRandomHex(byteCount: number): string {
  return randomBytes(byteCount).toString("hex");
}
