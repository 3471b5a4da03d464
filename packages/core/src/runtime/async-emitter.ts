import type { Unsubscribe } from "./observable";

export interface AsyncEmitter<Value> {
  subscribe: (listener: (value: Value) => Promise<void>) => Unsubscribe;
  /** Resolves when every listener has. */
  emit: (value: Value) => Promise<void>;
}

export function createAsyncEmitter<Value>(): AsyncEmitter<Value> {
  const listeners = new Set<(value: Value) => Promise<void>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(value) {
      await Promise.all([...listeners].map(listener => listener(value)));
    }
  };
}
