import { selectValues } from "./sql";
import type { Reader } from "./store";

export async function readOwnUserId(reader: Reader): Promise<string> {
  const [userId] = await selectValues<string>(
    reader,
    "SELECT userId FROM account"
  );
  if (!userId) throw new Error("The account table has no row");
  return userId;
}
