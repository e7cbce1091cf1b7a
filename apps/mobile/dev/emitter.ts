import type { Listener, Unsubscribe } from '../src/services/subscription';

export interface Emitter<Value> {
  subscribe(listener: Listener<Value>): Unsubscribe;
  emit(value: Value): void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<Listener<Value>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
