import type { Clock } from '@takeout/domain/time/clock';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import { atom, useAtomValue, useStore } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../services/subscription';
import type { Store } from './store';

/** Set at start, at the start of each minute, and on a return to the foreground. */
export const nowAtom = atom(new Date(0));

export function startMinuteTimer(store: Store, clock: Clock): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (clock.now().getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      store.set(nowAtom, clock.now());
      scheduleTick();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timer);
}

export function useNow(): Date {
  return useAtomValue(nowAtom);
}

/** Re-renders on a tick only when the JSON form of the selected value changes. */
export function useNowSelector<Value>(select: (now: Date) => Value): Value {
  const store = useStore();
  const subscribe = useCallback((listener: () => void) => store.sub(nowAtom, listener), [store]);
  useSyncExternalStore(subscribe, () => JSON.stringify(select(store.get(nowAtom))));
  return select(store.get(nowAtom));
}
