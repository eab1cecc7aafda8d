import { mapValues } from 'es-toolkit';
import { type DocumentSnapshot, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { type Allowance, createAllowance } from './Allowance';
import type { AllowanceStore } from './AllowanceStore';

export const ALLOWANCE_COLLECTION = 'allowances';

/** All concurrent requests of one user contend for one document; the default is 5 attempts. */
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

export function createFirestoreAllowanceStore(firestore: Firestore): AllowanceStore {
  const collection = firestore.collection(ALLOWANCE_COLLECTION);
  return {
    read: async userId => parseSnapshot(await collection.doc(userId).get()),

    update: (userId, transform) =>
      firestore.runTransaction(async transaction => {
        const allowance = transform(parseSnapshot(await transaction.get(collection.doc(userId))));
        transaction.set(collection.doc(userId), allowance);
        return allowance;
      }, TRANSACTION_OPTIONS),

    updatePurchaseParties: (userId, purchaseIdHash, transform) =>
      firestore.runTransaction(async transaction => {
        const claimantSnapshot = await transaction.get(collection.doc(userId));
        const holders = await transaction.get(
          collection.where('purchaseIdHash', '==', purchaseIdHash),
        );
        const holderSnapshot = holders.docs.find(snapshot => snapshot.id !== userId);
        const { claimant, previousHolder } = transform({
          claimant: parseSnapshot(claimantSnapshot),
          previousHolder: holderSnapshot ? parseSnapshot(holderSnapshot) : null,
        });
        transaction.set(collection.doc(userId), claimant);
        if (previousHolder) {
          transaction.set(collection.doc(previousHolder.userId), previousHolder);
        }
        return claimant;
      }, TRANSACTION_OPTIONS),
  };
}

function parseSnapshot(snapshot: DocumentSnapshot): Allowance {
  const storedFields = mapValues(snapshot.data() ?? {}, (value: unknown) =>
    value instanceof Timestamp ? value.toDate() : value,
  );
  return createAllowance(snapshot.id, storedFields);
}
