import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

import { getConfiguredPorts } from '@dev/ports';

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

const computeDigest = (data) => createHash('sha256').update(data).digest();
const toBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

/** One ES256 passkey that answers WebAuthn options as a browser does. */
export function createSoftwareAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const credential = { id: toBase64Url(rawId), rawId: toBase64Url(rawId), type: 'public-key' };
  return {
    createCredential({ challenge, rp }) {
      const authData = Buffer.concat([
        encodeAuthenticatorData(rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const response = {
        clientDataJSON: toBase64Url(encodeClientData('webauthn.create', challenge)),
        attestationObject: toBase64Url(isoCBOR.encode(attestation)),
      };
      return { ...credential, response };
    },
    signChallenge({ challenge, rpId }, origin?) {
      const clientData = encodeClientData('webauthn.get', challenge, origin);
      const authenticatorData = encodeAuthenticatorData(rpId, USER_PRESENT_AND_VERIFIED);
      const signedData = Buffer.concat([authenticatorData, computeDigest(clientData)]);
      const response = {
        clientDataJSON: toBase64Url(clientData),
        authenticatorData: toBase64Url(authenticatorData),
        signature: toBase64Url(sign('sha256', signedData, privateKey)),
      };
      return { ...credential, response };
    },
  };
}

/** Registers a new authenticator for the account of the page's `session`, and returns it. */
export async function registerPasskey({ callApi }, session) {
  const authenticator = createSoftwareAuthenticator();
  const options = await callApi('startPasskeyRegistration', session);
  await callApi('registerPasskey', {
    ...session,
    credential: authenticator.createCredential(options),
  });
  return authenticator;
}

function encodeClientData(type, challenge, origin = getPageOrigin()) {
  return JSON.stringify({ type, challenge, origin });
}

function getPageOrigin() {
  return `http://localhost:${getConfiguredPorts().functions}`;
}

function encodeAuthenticatorData(relyingPartyId, flags) {
  const signatureCounter = Buffer.alloc(4);
  return Buffer.concat([computeDigest(relyingPartyId), Buffer.from([flags]), signatureCounter]);
}

/** The COSE labels are: key type EC2, algorithm ES256, curve P-256, x and y. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}
