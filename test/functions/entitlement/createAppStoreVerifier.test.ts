import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { createAppStoreVerifier } from '../../../functions/src/entitlement/createAppStoreVerifier';
import {
  APPLE_INTERMEDIATE_OID,
  APPLE_RECEIPT_SIGNING_OID,
} from '../../../functions/src/entitlement/verifyCertificateChain';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const CA_EXTENSION = new BasicConstraintsExtension(true);
const INTERMEDIATE_EXTENSION = new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL);
const LEAF_EXTENSION = new Extension(APPLE_RECEIPT_SIGNING_OID, false, DER_NULL);
const INVALID_RECEIPT = { code: 'invalid_receipt' };
const TRANSACTION = {
  bundleId: 'app.becoming.mobile',
  productId: 'app.becoming.mobile.weekly',
  environment: 'Production',
  originalTransactionId: '1000',
  signedDate: Date.parse('2025-06-01'),
  expiresDate: Date.parse('2025-06-08'),
};

async function createCertificate(subject, issuer, options) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2025-01-01'),
    notAfter: new Date('2026-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    ...options,
  });
  return { certificate, privateKey: keys.privateKey };
}

async function createChain({ intermediateOptions = {}, leafOptions = {} } = {}) {
  const root = await createCertificate('CN=Root', null, { extensions: [CA_EXTENSION] });
  const intermediate = await createCertificate('CN=Intermediate', root, {
    extensions: [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    ...intermediateOptions,
  });
  const leaf = await createCertificate('CN=Leaf', intermediate, {
    extensions: [LEAF_EXTENSION],
    ...leafOptions,
  });
  return [leaf, intermediate, root];
}

function signReceipt(chain, fields = {}, signingKey = chain[0].privateKey) {
  const x5c = chain.map(({ certificate }) => certificate.toString('base64'));
  return new SignJWT({ ...TRANSACTION, ...fields })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(signingKey);
}

async function verifyReceipt(receipt, trustedChain, environments = ['Production']) {
  const thumbprint = await trustedChain.at(-1).certificate.getThumbprint('SHA-256');
  return createAppStoreVerifier({
    environments,
    rootSha256: Buffer.from(thumbprint).toString('hex'),
  }).verify(receipt);
}

const chain = await createChain();
const otherChain = await createChain();

test('accepts a transaction whose chain was valid at signedDate', async () => {
  expect(await verifyReceipt(await signReceipt(chain), chain)).toEqual({
    purchaseId: 'Production:1000',
    expiresAt: new Date('2025-06-08'),
  });
});

test('accepts Sandbox when the settings list it', async () => {
  const receipt = await signReceipt(chain, { environment: 'Sandbox' });
  expect(await verifyReceipt(receipt, chain, ['Production', 'Sandbox'])).toMatchObject({
    purchaseId: 'Sandbox:1000',
  });
});

test.each([
  { bundleId: 'app.other' },
  { productId: 'app.becoming.mobile.other' },
  { environment: 'Sandbox' },
  { revocationDate: Date.parse('2025-06-02') },
  { expiresDate: null },
  { signedDate: Date.parse('2026-06-01') },
])('refuses a transaction with %j', async fields => {
  await expect(verifyReceipt(await signReceipt(chain, fields), chain)).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

test.each([
  ['a leaf without its OID', { leafOptions: { extensions: [] } }],
  ['an expired leaf', { leafOptions: { notAfter: new Date('2025-02-01') } }],
  ['an intermediate without its OID', { intermediateOptions: { extensions: [CA_EXTENSION] } }],
  [
    'an intermediate that is no CA',
    { intermediateOptions: { extensions: [INTERMEDIATE_EXTENSION] } },
  ],
])('refuses %s', async (_description, options) => {
  const flawedChain = await createChain(options);
  await expect(verifyReceipt(await signReceipt(flawedChain), flawedChain)).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

test.each([
  ['another root', otherChain],
  ['an intermediate that the root did not sign', [otherChain[0], otherChain[1], chain[2]]],
  ['a leaf that the intermediate did not sign', [otherChain[0], chain[1], chain[2]]],
  ['two certificates', chain.slice(0, 2)],
])('refuses a chain with %s', async (_description, presentedChain) => {
  await expect(verifyReceipt(await signReceipt(presentedChain), chain)).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

test('refuses a signature by a key other than the leaf’s', async () => {
  const receipt = await signReceipt(chain, {}, otherChain[0].privateKey);
  await expect(verifyReceipt(receipt, chain)).rejects.toMatchObject(INVALID_RECEIPT);
});

test('trusts only Apple’s root by default', async () => {
  const verifier = createAppStoreVerifier({ environments: ['Production'] });
  await expect(verifier.verify(await signReceipt(chain))).rejects.toMatchObject(INVALID_RECEIPT);
});

test('refuses a development receipt whatever the settings list', async () => {
  await expect(
    verifyReceipt('dev:weekly:1', chain, ['dev', 'Sandbox', 'Xcode']),
  ).rejects.toMatchObject(INVALID_RECEIPT);
});
