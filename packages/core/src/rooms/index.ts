export * from "./account-data";
export {
  createMemberRow,
  saveFetchedMembers,
  saveHistoricMembers
} from "./members";
export { reclassifyRooms, type Reclassification } from "./reclassify-rooms";
export * from "./save-rooms";
export * from "./types";
