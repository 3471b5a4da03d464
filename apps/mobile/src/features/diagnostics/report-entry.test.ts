import { parseLogLine } from "./report-entry";

test("lists the error, the fields and the count of failed writes", () => {
  const line = JSON.stringify({
    ts: 0,
    level: "warn",
    event: "sync.failed",
    error: "MatrixError 502",
    fields: { attempt: 2 },
    failedWriteCount: 1
  });

  expect(parseLogLine(line)).toEqual({
    time: "1970-01-01T00:00:00.000Z",
    level: "warn",
    event: "sync.failed",
    details: "MatrixError 502 attempt=2 failedWriteCount=1"
  });
});

test("skips an incomplete line", () => {
  expect(parseLogLine('{"ts":0,"lev')).toBeNull();
});
