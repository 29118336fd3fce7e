import { Buffer } from 'node:buffer';
import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;
/** CBOR of `{ fmt: 'none', attStmt: {}, authData:` up to the length of the byte string. */
const ATTESTATION_PREFIX =
  'a363666d74646e6f6e656761747453746d74a068617574684461746158';
/** CBOR of an Ed25519 COSE key up to its 32 bytes. */
const PUBLIC_KEY_PREFIX = 'a4010103272006215820';

function computeSha256(data) {
  return createHash('sha256').update(data).digest();
}

/** A WebAuthn authenticator with one credential and real signatures. */
export class SoftwareAuthenticator {
  origin = 'http://localhost:5173';
  relyingPartyId = 'localhost';
  isUserVerified = true;
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ed25519');

  isSupported = () => true;

  createCredential = async ({ challenge }) => {
    const authenticatorData = Buffer.concat([
      this.createAuthenticatorData(CREDENTIAL_DATA_FLAG),
      Buffer.alloc(16),
      Buffer.of(0, this.credentialId.length),
      this.credentialId,
      Buffer.from(PUBLIC_KEY_PREFIX, 'hex'),
      Buffer.from(
        this.keyPair.publicKey.export({ format: 'jwk' }).x,
        'base64url',
      ),
    ]);
    return this.encodeResponse({
      clientDataJSON: this.createClientData('webauthn.create', challenge),
      attestationObject: Buffer.concat([
        Buffer.from(ATTESTATION_PREFIX, 'hex'),
        Buffer.of(authenticatorData.length),
        authenticatorData,
      ]),
    });
  };

  getAssertion = async ({ challenge }) => {
    const authenticatorData = this.createAuthenticatorData(0);
    const clientDataJSON = this.createClientData('webauthn.get', challenge);
    const signature = sign(
      null,
      Buffer.concat([authenticatorData, computeSha256(clientDataJSON)]),
      this.keyPair.privateKey,
    );
    return this.encodeResponse({
      authenticatorData,
      clientDataJSON,
      signature,
    });
  };

  /** The signature counter stays 0, as that of a synced passkey does. */
  private createAuthenticatorData(extraFlags) {
    const verifiedFlag = this.isUserVerified ? USER_VERIFIED_FLAG : 0;
    return Buffer.concat([
      computeSha256(this.relyingPartyId),
      Buffer.of(USER_PRESENT_FLAG + verifiedFlag + extraFlags),
      Buffer.alloc(4),
    ]);
  }

  private createClientData(type, challenge) {
    return Buffer.from(
      JSON.stringify({ type, challenge, origin: this.origin }),
    );
  }

  private encodeResponse(buffersByName) {
    const id = this.credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(buffersByName).map(([name, buffer]) => [
        name,
        buffer.toString('base64url'),
      ]),
    );
    return { id, rawId: id, type: 'public-key', response };
  }
}
