export function getLocalpart(userId: string): string {
  return userId.slice(1, userId.indexOf(":"));
}

/** Everything after the first colon, which can include a port. */
export function getServerName(userId: string): string {
  return userId.slice(userId.indexOf(":") + 1);
}
