import { X509Certificate } from 'node:crypto';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod';
import { APPLICATION_ID, PRODUCT_ID_BY_PLAN } from '../../../contract/entitlement';
import { ApiError } from '../../../contract/errors';
import type { Purchase, ReceiptVerifier } from './ReceiptVerifier';
import { verifyCertificateChain } from './verifyCertificateChain';

const APPLE_ROOT_CA_G3_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

const headerSchema = z.object({ x5c: z.array(z.base64()).length(3) });

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.enum(Object.values(PRODUCT_ID_BY_PLAN)),
  environment: z.string(),
  originalTransactionId: z.string().min(1),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

export interface AppStoreSettings {
  /** The accepted values of a transaction's `environment`. */
  environments: string[];
  rootSha256?: string;
}

/** Verifies StoreKit 2 signed transactions (JWS) without calling the store. */
export function createAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  return {
    verify: receipt =>
      verifyTransaction(receipt, settings).catch((error: unknown) => {
        // Verification does no I/O, so every failure is caused by the receipt.
        throw error instanceof ApiError
          ? error
          : new ApiError('invalid_receipt', 'receipt is not a signed transaction for this app');
      }),
  };
}

async function verifyTransaction(
  receipt: string,
  { environments, rootSha256 = APPLE_ROOT_CA_G3_SHA256 }: AppStoreSettings,
): Promise<Purchase> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(receipt));
  const leafKey = new X509Certificate(Buffer.from(x5c[0], 'base64')).publicKey;
  const { payload } = await jwtVerify(receipt, leafKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(payload);
  await verifyCertificateChain(x5c, rootSha256, new Date(transaction.signedDate));

  if (!environments.includes(transaction.environment)) {
    throw new ApiError('invalid_receipt', `environment is not one of ${environments.join(', ')}`);
  }
  if (transaction.revocationDate !== undefined) {
    throw new ApiError('invalid_receipt', 'the transaction has a revocationDate');
  }
  return {
    purchaseId: `${transaction.environment}:${transaction.originalTransactionId}`,
    expiresAt: new Date(transaction.expiresDate),
  };
}
