import type { Observable } from "@sheaf/core/runtime";
import { useSyncExternalStore } from "react";

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
