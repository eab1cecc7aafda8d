import type { AllowanceStatus } from '../../../contract/allowance';
import type {
  GarmentRequest,
  SelfieAnalysis,
  SelfieRequest,
  WardrobeCheck,
} from '../../../contract/analyze';
import type { Catalog } from '../../../contract/catalog';
import type { GenerateRequest, GenerateResponse } from '../../../contract/generate';

/** The five functions. Every method rejects with a ProblemError. */
export interface Api {
  analyzeSelfie(request: SelfieRequest, signal: AbortSignal): Promise<SelfieAnalysis>;
  analyzeGarment(request: GarmentRequest, signal: AbortSignal): Promise<WardrobeCheck>;
  generateImage(request: GenerateRequest, signal: AbortSignal): Promise<GenerateResponse>;
  getCatalog(): Promise<Catalog>;
  getAllowance(): Promise<AllowanceStatus>;
  submitReceipt(receipt: string): Promise<AllowanceStatus>;
}
