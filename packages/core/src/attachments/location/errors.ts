/** The file's location may be intact, so it must not be sent. */
export class LocationNotErasedError extends Error {
  override name = "LocationNotErasedError";
}
