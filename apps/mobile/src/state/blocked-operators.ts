import type { ListingSummary } from '@takeout/domain/listing/listing';
import { atom, useAtom } from 'jotai';
import { z } from 'zod';
import { createPersistedAtom } from './storage/persisted-atom';

/** An operator has no public name, so the listing that was blocked identifies them to the user. */
const blockedOperatorSchema = z.object({ ownerId: z.string(), listingName: z.string() });

type BlockedOperator = z.infer<typeof blockedOperatorSchema>;

const blockedOperatorsAtom = createPersistedAtom({
  key: 'blockedOperators',
  schema: z.array(blockedOperatorSchema),
  defaultValue: [],
});

export const blockedOwnerIdsAtom = atom(
  (get) => new Set(get(blockedOperatorsAtom).map(({ ownerId }) => ownerId)),
);

interface BlockedOperators {
  blockedOperators: BlockedOperator[];
  blockOperator(listing: Pick<ListingSummary, 'ownerId' | 'name'>): void;
  unblockOperator(ownerId: string): void;
}

function omitOperator(operators: BlockedOperator[], ownerId: string): BlockedOperator[] {
  return operators.filter((operator) => operator.ownerId !== ownerId);
}

export function useBlockedOperators(): BlockedOperators {
  const [blockedOperators, setOperators] = useAtom(blockedOperatorsAtom);
  return {
    blockedOperators,
    blockOperator: ({ ownerId, name }) =>
      setOperators((all) => [{ ownerId, listingName: name }, ...omitOperator(all, ownerId)]),
    unblockOperator: (ownerId) => setOperators((all) => omitOperator(all, ownerId)),
  };
}
