import type { Settings } from '../settings';

const APPLICATION_ID = 'app.earthshine';

export function getRelyingPartyId({ PUBLIC_URL }: Settings): string {
  return new URL(PUBLIC_URL).hostname;
}

/** iOS reports the web origin, and Android the hash of the app's signing certificate. */
export function listAllowedOrigins(settings: Settings): string[] {
  const androidOrigins = settings.ANDROID_CERTIFICATE_FINGERPRINTS.map(
    (fingerprint) => {
      const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
      return `android:apk-key-hash:${hash.toString('base64url')}`;
    },
  );
  return [new URL(settings.PUBLIC_URL).origin, ...androidOrigins];
}

export function createAppleAssociation({ APPLE_TEAM_ID }: Settings): object {
  const apps = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APPLICATION_ID}`] : [];
  return { webcredentials: { apps } };
}

export function createAndroidAssociation(settings: Settings): object[] {
  return settings.ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) => ({
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
}
