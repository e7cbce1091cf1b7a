import { createContext, useContext } from 'react';
import type { ApiClient } from '../services/api/api-client';
import type { AppState } from './app-state';
import type { FavouriteSync } from './favourites/favourite-sync';

export const AppStateContext = createContext<AppState | null>(null);

function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (!appState) throw new Error('State hooks must be called inside AppStateProvider');
  return appState;
}

export function useApiClient(): ApiClient {
  return useAppState().apiClient;
}

export function useFavouriteSync(): FavouriteSync {
  return useAppState().favouriteSync;
}
