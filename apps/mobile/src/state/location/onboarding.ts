import { useAtom } from 'jotai';
import { z } from 'zod';
import { createPersistedAtom } from '../storage/persisted-atom';

export const isOnboardingCompleteAtom = createPersistedAtom({
  key: 'isOnboardingComplete',
  schema: z.boolean(),
  defaultValue: false,
});

export function useOnboarding(): { isComplete: boolean; completeOnboarding: () => void } {
  const [isComplete, setIsComplete] = useAtom(isOnboardingCompleteAtom);
  return { isComplete, completeOnboarding: () => setIsComplete(true) };
}
