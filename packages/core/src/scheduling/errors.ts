export class TimeTooEarlyError extends Error {
  override name = "TimeTooEarlyError";
}

export class AlreadySentError extends Error {
  override name = "AlreadySentError";
}
