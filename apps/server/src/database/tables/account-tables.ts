import type { User } from '@takeout/domain/account/user';
import type { Generated } from 'kysely';

export interface UserTable {
  id: Generated<string>;
  authId: Generated<string>;
  email: string;
  displayName: Generated<string>;
  role: Generated<User['role']>;
  termsAcceptedAt: Date | null;
  createdAt: Date;
}

interface SessionTable {
  id: Generated<string>;
  userId: string;
  refreshTokenHash: Buffer;
  expiresAt: Date;
}

interface AccessTokenTable {
  tokenHash: Buffer;
  sessionId: string;
  expiresAt: Date;
}

/** One row per mail. Only the newest code of an address is valid; older rows count towards limits. */
export interface SignInCodeTable {
  id: Generated<string>;
  emailHash: Buffer;
  ipHash: Buffer;
  codeHash: Buffer;
  failureCount: Generated<number>;
  isUsed: Generated<boolean>;
  createdAt: Date;
}

interface SignInFailureTable {
  emailHash: Buffer;
  ipHash: Buffer;
  createdAt: Date;
}

interface BanTable {
  emailHash: Buffer;
  createdAt: Date;
}

export interface AccountTables {
  users: UserTable;
  sessions: SessionTable;
  accessTokens: AccessTokenTable;
  signInCodes: SignInCodeTable;
  signInFailures: SignInFailureTable;
  bans: BanTable;
}
