/** `IDBKeyRange`. An undefined bound leaves that side unbounded. */
export class KeyRange {
  constructor(
    readonly lower: unknown,
    readonly upper: unknown,
    readonly lowerOpen: boolean,
    readonly upperOpen: boolean
  ) {}

  static bound(
    lower: unknown,
    upper: unknown,
    lowerOpen = false,
    upperOpen = false
  ): KeyRange {
    return new KeyRange(lower, upper, lowerOpen, upperOpen);
  }

  static lowerBound(lower: unknown, isOpen = false): KeyRange {
    return new KeyRange(lower, undefined, isOpen, true);
  }

  static upperBound(upper: unknown, isOpen = false): KeyRange {
    return new KeyRange(undefined, upper, true, isOpen);
  }
}
