/** `refused`: the store answered, but would not sell or vouch for the product. */
export type BillingFailure = { status: 'unreachable' | 'refused' | 'cancelled' };

export type PriceResult = { status: 'loaded'; price: string } | BillingFailure;

export type UnlockResult =
  | { status: 'unlocked'; transactionId: string }
  /** The payment awaits approval. `subscribe` reports when it completes. */
  | { status: 'pending' }
  /** The store lists no purchase. That alone must not lock the app: the user may be signed out. */
  | { status: 'notFound' }
  /** The App Store withdrew the stored transaction, as after a refund. Play never reports this. */
  | { status: 'revoked' }
  | BillingFailure;

/** The lifetime unlock in the platform's store. No operation rejects. */
export interface Billing {
  /** The price is formatted in the buyer's currency. */
  getPrice(): Promise<PriceResult>;
  buyUnlock(): Promise<UnlockResult>;
  /** May ask the user to sign in, so it runs only on request. */
  restorePurchase(): Promise<UnlockResult>;
  /** Asks the store without prompting. `storedTransactionId` is null while the app is locked. */
  isUnlocked(storedTransactionId: string | null): Promise<UnlockResult>;
  /** Calls `listener` when the store's purchases change. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
