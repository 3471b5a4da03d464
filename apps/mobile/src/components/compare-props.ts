import { replaceEqualDeep } from "@tanstack/react-query";

/** For `memo` on a list's rows. Compares by value, because a row that has moved is read as a new object. */
export function arePropsEqual<Props>(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
