import { createAsyncEmitter } from "@sheaf/core/runtime";
import type { IdleTasks } from "@sheaf/core/session";

const IDLE_DELAY_MS = 60_000;

/** The preview counts as idle and charging from a minute after the last input until the next one. */
export function createIdleTasks(): IdleTasks {
  const idlePeriods = createAsyncEmitter<AbortSignal>();
  let controller = new AbortController();
  let timerId = 0;

  function handleInput() {
    controller.abort();
    controller = new AbortController();
    window.clearTimeout(timerId);
    timerId = window.setTimeout(
      () => void idlePeriods.emit(controller.signal),
      IDLE_DELAY_MS
    );
  }

  for (const type of ["pointerdown", "keydown", "wheel"])
    window.addEventListener(type, handleInput, { capture: true });
  return { onIdle: idlePeriods.subscribe };
}
