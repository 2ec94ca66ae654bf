import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

// Apple's verifier requires these extensions. Their value is an ASN.1 NULL.
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generateKeyPair() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    privateKey,
    privatePem: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    publicPem: publicKey.export({ type: 'spki', format: 'pem' }),
  };
}

function createCertificate(name, extensions, issuer?) {
  const subject = { name, ...generateKeyPair() };
  const signer = issuer ?? subject;
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicPem,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privatePem,
  });
  return { ...subject, bytes: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export function createAppStoreSigner() {
  const root = createCertificate('Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate('Intermediate', [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = createCertificate('Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ bytes }) => bytes.toString('base64'));
  return {
    rootCertificate: root.bytes,
    signPayload: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
