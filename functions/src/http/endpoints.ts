import type { AllowanceStatus } from '../../../contract/allowance';
import {
  analyzeRequestSchema,
  type SelfieAnalysis,
  type WardrobeCheck,
} from '../../../contract/analyze';
import type { Catalog } from '../../../contract/catalog';
import { entitlementRequestSchema } from '../../../contract/entitlement';
import { generateRequestSchema, type GenerateResponse } from '../../../contract/generate';
import { admitRequest, type Caller } from '../allowance/admitRequest';
import { getAllowanceStatus } from '../allowance/getAllowanceStatus';
import { getCatalog } from '../catalog/getCatalog';
import { claimPurchase } from '../entitlement/claimPurchase';
import type { Dependencies } from './Dependencies';
import { parseBody } from './parseBody';

export interface Endpoint<ResponseBody> {
  method: 'GET' | 'POST';
  handle(dependencies: Dependencies, caller: Caller, body?: unknown): Promise<ResponseBody>;
}

export const catalogEndpoint: Endpoint<Catalog> = {
  method: 'GET',
  handle: async () => getCatalog(new Date()),
};

export const allowanceEndpoint: Endpoint<AllowanceStatus> = {
  method: 'GET',
  handle: async ({ allowanceStore }, { userId }) =>
    getAllowanceStatus(await allowanceStore.read(userId), Date.now()),
};

export const entitlementEndpoint: Endpoint<AllowanceStatus> = {
  method: 'POST',
  async handle({ allowanceStore, receiptVerifier }, { userId }, body) {
    const { receipt } = parseBody(entitlementRequestSchema, body);
    const purchase = await receiptVerifier.verify(receipt);
    return getAllowanceStatus(await claimPurchase(allowanceStore, userId, purchase), Date.now());
  },
};

export const analyzeEndpoint: Endpoint<SelfieAnalysis | WardrobeCheck> = {
  method: 'POST',
  async handle({ allowanceStore, analyzePhoto }, caller, body) {
    const request = parseBody(analyzeRequestSchema, body);
    const admission = await admitRequest(allowanceStore, caller, request);
    const result = await analyzePhoto(request);
    await admission.commitCharge();
    return result;
  },
};

export const generateEndpoint: Endpoint<GenerateResponse> = {
  method: 'POST',
  async handle(dependencies, caller, body) {
    const request = parseBody(generateRequestSchema, body);
    const admission = await admitRequest(dependencies.allowanceStore, caller, request);
    const result = await dependencies.generateImage(request);
    if (!result) {
      return {
        status: 'rejected',
        allowance: await allowanceEndpoint.handle(dependencies, caller),
      };
    }
    return { status: 'passed', ...result, allowance: await admission.commitCharge() };
  },
};
