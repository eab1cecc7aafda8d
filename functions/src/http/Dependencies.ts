import type { AnalyzeRequest, SelfieAnalysis, WardrobeCheck } from '../../../contract/analyze';
import type { GenerateRequest } from '../../../contract/generate';
import type { AllowanceStore } from '../allowance/AllowanceStore';
import type { ReceiptVerifier } from '../entitlement/ReceiptVerifier';
import type { GeneratedImage } from '../generation/generateImage';

/** Everything that an entry point hands to the five functions. */
export interface Dependencies {
  /** Resolves to the uid, or rejects with `unauthenticated`. */
  verifyIdToken(idToken: string): Promise<string>;
  allowanceStore: AllowanceStore;
  receiptVerifier: ReceiptVerifier;
  analyzePhoto(request: AnalyzeRequest): Promise<SelfieAnalysis | WardrobeCheck>;
  /** Resolves to null when the safety check rejects every attempt. */
  generateImage(request: GenerateRequest): Promise<GeneratedImage | null>;
}
