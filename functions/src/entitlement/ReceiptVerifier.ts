export interface Purchase {
  /** Constant across the renewals of one subscription. */
  purchaseId: string;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Rejects with `invalid_receipt` unless the store issued `receipt` for one of our plans. */
  verify(receipt: string): Promise<Purchase>;
}
