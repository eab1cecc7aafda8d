import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { ApiError } from '../../../contract/errors';

export const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
export const APPLE_RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';

/** Throws `invalid_receipt` unless `x5c` (leaf, intermediate, root) may sign App Store receipts. */
export async function verifyCertificateChain(
  x5c: string[],
  rootSha256: string,
  signedDate: Date,
): Promise<void> {
  const [leaf, intermediate, root] = x5c.map(
    der => new X509Certificate(Buffer.from(der, 'base64')),
  );
  const isIssuedBy = (subject: X509Certificate, issuer: X509Certificate): Promise<boolean> =>
    subject.verify({ publicKey: issuer.publicKey, date: signedDate });

  const isTrusted =
    Buffer.from(await root.getThumbprint('SHA-256')).toString('hex') === rootSha256 &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    intermediate.getExtension(APPLE_INTERMEDIATE_OID) !== null &&
    leaf.getExtension(APPLE_RECEIPT_SIGNING_OID) !== null &&
    (await isIssuedBy(root, root)) &&
    (await isIssuedBy(intermediate, root)) &&
    (await isIssuedBy(leaf, intermediate));
  if (!isTrusted) {
    throw new ApiError('invalid_receipt', 'x5c is not an App Store chain valid at signedDate');
  }
}
