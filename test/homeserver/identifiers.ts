import { randomBytes } from "node:crypto";

export function createOpaqueId(byteCount = 18): string {
  return randomBytes(byteCount).toString("base64url");
}

export function createEventId(): string {
  return `$${createOpaqueId(32)}`;
}

/** From room version 12 on, a room ID has no server name. */
export function createRoomId(): string {
  return `!${createOpaqueId(32)}`;
}

export function createDeviceId(): string {
  return randomBytes(5).toString("hex").toUpperCase();
}
