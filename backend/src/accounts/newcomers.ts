import type { UserRow } from '../database/schema/accounts';
import type { Transaction } from '../platform/transaction';

/** What a higher capability does for a new account, in the same transaction. */
export interface NewcomerSteps {
  onFirstSignIn(tx: Transaction, user: UserRow): Promise<void>;
  /** When the newcomer first gives their name. */
  onNamed(tx: Transaction, user: UserRow): Promise<void>;
}
