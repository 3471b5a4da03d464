import type { ErrorRequestHandler } from "express";
import { z } from "zod";
import type { JsonObject } from "./types";

export class HttpError extends Error {
  readonly status: number;
  readonly body: JsonObject;

  constructor(status: number, body: JsonObject) {
    super(JSON.stringify(body));
    this.status = status;
    this.body = body;
  }
}

export class MatrixError extends HttpError {
  constructor(
    status: number,
    errcode: string,
    error: string,
    extraFields: JsonObject = {}
  ) {
    super(status, { errcode, error, ...extraFields });
  }
}

export class ForbiddenError extends MatrixError {
  constructor(error: string) {
    super(403, "M_FORBIDDEN", error);
  }
}

export class NotFoundError extends MatrixError {
  constructor(error: string) {
    super(404, "M_NOT_FOUND", error);
  }
}

/** Any other error is a defect of the fake, which Express logs and answers with 500. */
export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next
) => {
  if (error instanceof HttpError) {
    response.status(error.status).json(error.body);
  } else if (error instanceof z.ZodError) {
    response
      .status(400)
      .json({ errcode: "M_BAD_JSON", error: z.prettifyError(error) });
  } else if (error.type === "entity.parse.failed") {
    response
      .status(400)
      .json({ errcode: "M_NOT_JSON", error: "Content not JSON." });
  } else {
    next(error);
  }
};
