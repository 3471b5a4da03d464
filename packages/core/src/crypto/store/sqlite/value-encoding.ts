function assertJsonValue(value: unknown): void {
  if (
    typeof value === "string" ||
    typeof value === "boolean" ||
    Number.isFinite(value) ||
    value === null ||
    // The SDK reads undefined, null and an absent property alike.
    value === undefined
  ) {
    return;
  }
  // Unlike a prototype comparison, the tag is the same in every JavaScript realm.
  const typeTag = Object.prototype.toString.call(value);
  if (typeTag !== "[object Object]" && typeTag !== "[object Array]") {
    throw new TypeError(
      `value contains ${typeTag}, which JSON cannot represent`
    );
  }
  Object.values(value).forEach(assertJsonValue);
}

/** The SDK stores only JSON values. Any other type throws, because converting it would corrupt a key. */
export function encodeValue(value: unknown): string {
  assertJsonValue(value);
  return JSON.stringify(value ?? null);
}

export function decodeValue(json: unknown): unknown {
  return JSON.parse(String(json));
}
