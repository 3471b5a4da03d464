export const SEND_ROUTE = { method: "PUT", path: "/send/" } as const;
export const SYNC_ROUTE = { method: "GET", path: "/sync" } as const;
