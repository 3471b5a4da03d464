const MAX_INT8 = 127;

/** One signed byte per dimension. The scale is not kept, since cosine distance ignores it. */
export function quantizeToBytes(vector: Float32Array): Uint8Array {
  const maxMagnitude = vector.reduce(
    (maximum, value) => Math.max(maximum, Math.abs(value)),
    0
  );
  const scaledVector = vector.map(value =>
    Math.round((value / maxMagnitude) * MAX_INT8)
  );
  return new Uint8Array(new Int8Array(scaledVector).buffer);
}

/** One bit per dimension, set where the value is positive. */
export function quantizeToSigns(vector: Float32Array): Uint8Array {
  const signs = new Uint8Array(vector.length / 8);
  vector.forEach((value, index) => {
    const byteIndex = Math.floor(index / 8);
    if (value > 0)
      signs[byteIndex] = (signs[byteIndex] ?? 0) | (1 << (index % 8));
  });
  return signs;
}
