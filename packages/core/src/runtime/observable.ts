export type Unsubscribe = () => void;

export interface Subscribable<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface Emitter<Value> extends Subscribable<Value> {
  emit: (value: Value) => void;
}

/** A current value with change notifications, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> extends Subscribable<Value> {
  getValue: () => Value;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    }
  };
}

export function createObservable<Value>(
  initialValue: Value
): MutableObservable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe: emitter.subscribe,
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      emitter.emit(value);
    }
  };
}
