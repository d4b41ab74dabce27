import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_VERIFIED_FLAGS = 0b101;
const CREDENTIAL_INCLUDED_FLAG = 0b100_0000;

const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  // RFC 9053 labels: key type EC2, algorithm ES256, curve P-256, then the coordinates.
  const entries = [
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, 'base64url')],
    [-3, Buffer.from(y, 'base64url')],
  ];
  return isoCBOR.encode(new Map(entries));
}

/** A software WebAuthn authenticator that holds one credential and reports `origin`. */
export function createAuthenticator(origin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = encodeBase64Url(credentialId);

  const buildClientData = (type, challenge) => JSON.stringify({ type, challenge, origin });
  const buildDataHeader = (rpId, flags) =>
    Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.from([flags, 0, 0, 0, 0])]);
  const buildCredential = (fields) => ({
    id,
    rawId: id,
    type: 'public-key',
    response: Object.fromEntries(
      Object.entries(fields).map(([name, bytes]) => [name, encodeBase64Url(bytes)])
    ),
  });

  return {
    createCredential({ rp, challenge }) {
      const authData = Buffer.concat([
        buildDataHeader(rp.id, USER_VERIFIED_FLAGS | CREDENTIAL_INCLUDED_FLAG),
        Buffer.alloc(16),
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return buildCredential({
        clientDataJSON: buildClientData('webauthn.create', challenge),
        attestationObject: isoCBOR.encode(attestation),
      });
    },

    getCredential({ rpId, challenge }) {
      const clientDataJSON = buildClientData('webauthn.get', challenge);
      const authenticatorData = buildDataHeader(rpId, USER_VERIFIED_FLAGS);
      const signedBytes = Buffer.concat([
        authenticatorData,
        hash('sha256', clientDataJSON, 'buffer'),
      ]);
      return buildCredential({
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signedBytes, privateKey),
      });
    },
  };
}

export async function registerPasskey(user, authenticator) {
  const { body: options } = await user.post('/auth/passkey/begin', {}).expect(200);
  return user.post('/auth/passkey/finish', { credential: authenticator.createCredential(options) });
}

export async function createSignInCredential(server, authenticator) {
  const { body: options } = await server.anonymous.post('/auth/passkey/begin', {}).expect(200);
  return authenticator.getCredential(options);
}
