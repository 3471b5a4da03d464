import type { Database, SqlValue } from "@sqlite.org/sqlite-wasm";

function readBytes(value: SqlValue): Uint8Array {
  if (value instanceof Uint8Array) return value;
  throw new TypeError(`A vector must be a BLOB, received ${typeof value}`);
}

function getHammingDistance(first: Uint8Array, second: Uint8Array): number {
  let distance = 0;
  first.forEach((byte, index) => {
    for (let bits = byte ^ (second[index] ?? 0); bits > 0; bits >>= 1)
      distance += bits & 1;
  });
  return distance;
}

function getDotProduct(first: Int8Array, second: Int8Array): number {
  return first.reduce(
    (sum, value, index) => sum + value * (second[index] ?? 0),
    0
  );
}

function getCosineDistance(first: Int8Array, second: Int8Array): number {
  const normProduct = Math.hypot(...first) * Math.hypot(...second);
  return 1 - getDotProduct(first, second) / normProduct;
}

/** The functions of sqlite-vec that the core calls. sqlite-wasm cannot load that extension. */
export function registerVectorFunctions(connection: Database): void {
  for (const name of ["vec_bit", "vec_int8"])
    connection.createFunction(name, (_context, vector) => readBytes(vector));
  connection.createFunction("vec_distance_hamming", (_context, first, second) =>
    getHammingDistance(readBytes(first), readBytes(second))
  );
  connection.createFunction("vec_distance_cosine", (_context, first, second) =>
    getCosineDistance(
      new Int8Array(readBytes(first)),
      new Int8Array(readBytes(second))
    )
  );
}
