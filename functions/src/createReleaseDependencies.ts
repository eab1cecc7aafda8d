import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFirestoreAllowanceStore } from './allowance/createFirestoreAllowanceStore';
import type { Dependencies } from './http/Dependencies';
import { verifyFirebaseIdToken } from './http/verifyFirebaseIdToken';

/** All five functions start from one bundle; the dynamic imports load only what each one calls. */
export function createReleaseDependencies(): Dependencies {
  const environments = (process.env.APP_STORE_ENVIRONMENTS ?? 'Production').split(/\s*,\s*/);
  return {
    verifyIdToken: verifyFirebaseIdToken,
    allowanceStore: createFirestoreAllowanceStore(getFirestore(initializeApp())),
    receiptVerifier: {
      async verify(receipt) {
        const { createAppStoreVerifier } = await import('./entitlement/createAppStoreVerifier');
        return createAppStoreVerifier({ environments }).verify(receipt);
      },
    },
    async analyzePhoto(request) {
      const { analyzePhoto } = await import('./analysis/analyzePhoto');
      return analyzePhoto(request);
    },
    async generateImage(request) {
      const { generateLocalImage } = await import('./generation/generateLocalImage');
      return generateLocalImage(request);
    },
  };
}
