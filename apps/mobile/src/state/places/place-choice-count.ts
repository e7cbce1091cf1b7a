import { atom } from 'jotai';

/** Counts the choices made in place search, so that the map also returns to a repeated choice. */
export const placeChoiceCountAtom = atom(0);
