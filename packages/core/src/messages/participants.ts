/** The right-hand side of `IN`: the user and the ghosts that represent them. */
export const OWN_USER_IDS_SQL =
  "(SELECT userId FROM account UNION ALL SELECT userId FROM own_ghosts)";

/** Whether `userIdColumn` names someone other than the user and the bot of the current row of `rooms`. */
export function buildIsOtherPersonSql(userIdColumn: string): string {
  return `${userIdColumn} NOT IN ${OWN_USER_IDS_SQL} AND ${userIdColumn} IS NOT rooms.botUserId`;
}
