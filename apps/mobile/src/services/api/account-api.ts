import { favouriteItemSchema, type FavouriteItem } from '@takeout/domain/account/favourite';
import { sessionSchema, type Session } from '@takeout/domain/account/sign-in';
import { userSchema, type Locale, type User, type UserPatch } from '@takeout/domain/account/user';
import { createCollectionSchema } from '@takeout/domain/api/common-schemas';
import type { RequestSenders } from './request-senders';

const favouritesSchema = createCollectionSchema(favouriteItemSchema);

export interface AccountApi {
  requestCode(email: string, locale: Locale): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  signOut(refreshToken: string): Promise<void>;
  getUser(signal?: AbortSignal): Promise<User>;
  updateUser(patch: UserPatch): Promise<User>;
  deleteAccount(): Promise<void>;
  listFavourites(): Promise<FavouriteItem[]>;
  addFavourite(listingId: string): Promise<void>;
  removeFavourite(listingId: string): Promise<void>;
}

export function createAccountApi({ sendAsGuest, sendAsUser }: RequestSenders): AccountApi {
  return {
    async requestCode(email, locale) {
      await sendAsGuest({ method: 'POST', path: '/auth/code', json: { email, locale } });
    },
    async verifyCode(email, code) {
      const json = { email, code };
      return sessionSchema.parse(await sendAsGuest({ method: 'POST', path: '/auth/verify', json }));
    },
    async signOut(refreshToken) {
      await sendAsGuest({ method: 'POST', path: '/auth/sign-out', json: { refreshToken } });
    },
    async getUser(signal) {
      return userSchema.parse(await sendAsUser({ method: 'GET', path: '/me', signal }));
    },
    async updateUser(patch) {
      return userSchema.parse(await sendAsUser({ method: 'PATCH', path: '/me', json: patch }));
    },
    async deleteAccount() {
      await sendAsUser({ method: 'DELETE', path: '/me' });
    },
    async listFavourites() {
      return favouritesSchema.parse(await sendAsUser({ method: 'GET', path: '/favourites' })).items;
    },
    async addFavourite(listingId) {
      await sendAsUser({ method: 'PUT', path: `/favourites/${listingId}` });
    },
    async removeFavourite(listingId) {
      await sendAsUser({ method: 'DELETE', path: `/favourites/${listingId}` });
    },
  };
}
