import { i18n } from "../../i18n";

const MAX_NAME_COUNT = 3;

/** "Ana", "Ana, Ben and Carl" or "Ana, Ben and 5 others". */
export function formatNames(names: readonly string[]): string {
  if (names.length < 2) return names.join();
  const leadingNames = names.slice(
    0,
    Math.min(names.length, MAX_NAME_COUNT) - 1
  );
  const remainingCount = names.length - leadingNames.length;
  return i18n.t("common.list", {
    leadingItems: leadingNames.join(", "),
    lastItem:
      remainingCount > 1
        ? i18n.t("thread.otherPeople", { count: remainingCount })
        : (names.at(-1) ?? "")
  });
}
