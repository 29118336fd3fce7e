import { CODE_LENGTH } from './accountApi';

/** What the app and the deletion page tell the user, by the API's error code. */
export const CODE_ERROR_MESSAGES: Record<string, string> = {
  code_incorrect: "That code isn't right. Check the latest email.",
  code_expired: 'That code has expired or was already used. Send a new one.',
  code_exhausted: 'Too many wrong tries. Send a new code.',
  mail_failed: "We couldn't send the email. Check the address and try again.",
  rate_limited: 'Too many attempts. Try again later.',
};

export const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';
export const INVALID_CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the email.`;
