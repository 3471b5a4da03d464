import { setImmediate } from "node:timers/promises";
import { createOnlineJobFactory, syncResponseSchema } from "../matrix";
import { createObservable } from "../runtime";
import { createSyncKeyCommitter } from "./receive-keys";

const ROUTINE_RESPONSE = syncResponseSchema.parse({
  next_batch: "token",
  rooms: { join: { "!chat": {} } },
  device_one_time_keys_count: { signed_curve25519: 50 }
});

/** A committer that has already committed the key counts of `ROUTINE_RESPONSE`. */
async function createCommitter() {
  const calls: string[] = [];
  const pendingWaits: (() => void)[] = [];
  const controller = new AbortController();
  const jobDependencies = {
    clock: {
      getTime: () => 0,
      waitFor: () => new Promise<void>(resolve => pendingWaits.push(resolve))
    },
    isOnline: createObservable(true),
    logger: { warn: (event: string) => calls.push(event) },
    signal: controller.signal
  };
  const commitKeys = createSyncKeyCommitter(
    {
      ...jobDependencies,
      createJob: createOnlineJobFactory(jobDependencies),
      engine: {
        async runTransaction() {
          calls.push("commit");
          return [];
        }
      }
    },
    () => calls.push("flush")
  );
  await commitKeys(ROUTINE_RESPONSE);
  calls.length = 0;

  /** Resolves after the promise callbacks that the end of the delay triggers. */
  async function endDelay() {
    for (const endWait of pendingWaits.splice(0)) endWait();
    await setImmediate();
  }

  return { commitKeys, calls, endDelay, controller };
}

test("a routine response is not committed before its delay has ended", async () => {
  const { commitKeys, calls } = await createCommitter();

  await commitKeys(ROUTINE_RESPONSE);
  await setImmediate();

  expect(calls).toEqual([]);
});

test("a routine response is committed after its delay, and the SDK's requests are then flushed", async () => {
  const { commitKeys, calls, endDelay } = await createCommitter();
  await commitKeys(ROUTINE_RESPONSE);

  await endDelay();

  expect(calls).toEqual(["commit", "flush"]);
});

test("a response with other key counts replaces a delayed routine response", async () => {
  const { commitKeys, calls, endDelay } = await createCommitter();
  await commitKeys(ROUTINE_RESPONSE);

  await commitKeys({
    ...ROUTINE_RESPONSE,
    device_one_time_keys_count: { signed_curve25519: 49 }
  });
  await endDelay();

  expect(calls).toEqual(["commit", "flush"]);
});

test("a routine response is not committed after the session has closed", async () => {
  const { commitKeys, calls, endDelay, controller } = await createCommitter();
  await commitKeys(ROUTINE_RESPONSE);

  controller.abort();
  await endDelay();

  expect(calls).toEqual([]);
});
