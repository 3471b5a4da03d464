export * from "./account-data";
export { saveFetchedMembers, saveHistoricMembers } from "./members";
export * from "./reclassify-rooms";
export { readRoomSnapshots } from "./room-snapshot";
export * from "./save-rooms";
export * from "./types";
