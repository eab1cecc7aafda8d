import type { Allowance } from './Allowance';

/** The caller's allowance and that of another user who holds the same purchase. */
export interface PurchaseParties {
  claimant: Allowance;
  previousHolder: Allowance | null;
}

/** Each update is one transaction. Its `transform` may run again, and aborts it by throwing. */
export interface AllowanceStore {
  read(userId: string): Promise<Allowance>;
  update(userId: string, transform: (allowance: Allowance) => Allowance): Promise<Allowance>;
  /** Resolves to the updated allowance of `userId`. */
  updatePurchaseParties(
    userId: string,
    purchaseIdHash: string,
    transform: (parties: PurchaseParties) => PurchaseParties,
  ): Promise<Allowance>;
}
