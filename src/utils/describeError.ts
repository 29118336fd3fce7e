import { CODE_ERROR_MESSAGES } from '@earthshine/domain/account/codeMessages';
import { MAX_ENTRY_COUNT } from '@earthshine/domain/journal/journalApi';
import {
  MAX_PHOTO_MB,
  MAX_PHOTOS_PER_ENTRY,
} from '@earthshine/domain/journal/photoApi';
import { MAX_PLACE_COUNT } from '@earthshine/domain/places/savedPlaceApi';
import { RequestError } from '../api/client';
import { PasskeyError } from '../services/accountServices';
import { JournalError } from '../services/journalServices';
import { formatCount } from './formatCount';

const MESSAGE_BY_CODE: Record<string, string> = {
  ...CODE_ERROR_MESSAGES,
  unreachable: "Can't reach Earthshine. Check your connection.",
  timeout: 'That took too long to answer.',
  rate_limited: 'Too many attempts. Try again later.',
  unauthorized: 'Your session had expired.',
  signed_out: "You're not signed in.",
  passkey_cancelled: 'The passkey request was cancelled.',
  passkey_missing: 'This phone has no Earthshine passkey. Use an email code.',
  passkey_unknown:
    'That passkey no longer belongs to an account. Use an email code.',
  passkey_exists: 'This phone already has a passkey for your account.',
  passkey_rejected: "That passkey couldn't be verified. Try again.",
  passkey_failed:
    "Passkeys aren't working on this phone. Check that it has a screen lock and a password manager.",
  camera_denied: 'The camera is off for Earthshine. Allow it in Settings.',
  camera_unavailable: "This phone's camera isn't available.",
  journal_limit: `An account holds up to ${MAX_ENTRY_COUNT.toLocaleString('en-US')} sightings. Delete one to make room.`,
  place_limit: `An account holds up to ${MAX_PLACE_COUNT} places. Delete one to make room.`,
  photo_invalid: "A photo couldn't be read. It may be damaged.",
  photo_limit: `A sighting holds up to ${MAX_PHOTOS_PER_ENTRY} photos. Remove one to add another.`,
  photo_quota:
    "Your account's photo storage is full. Remove some photos to make room.",
  photo_too_large: `A photo is over the limit of ${MAX_PHOTO_MB} MB.`,
  storage_full:
    "This phone's storage seems to be full. Free some space and try again.",
};

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

export function describeErrorCode(code: string): string {
  return MESSAGE_BY_CODE[code] ?? 'Something went wrong on our side.';
}

/** Returns the sentence that tells the user why a request failed. */
export function describeError(error: unknown): string {
  if (
    error instanceof RequestError &&
    error.code === 'rate_limited' &&
    error.retryAfterSeconds !== null
  ) {
    return `Too many attempts. Try again in ${describeWait(error.retryAfterSeconds)}.`;
  }
  const hasCode =
    error instanceof RequestError ||
    error instanceof PasskeyError ||
    error instanceof JournalError;
  return describeErrorCode(hasCode ? error.code : '');
}
