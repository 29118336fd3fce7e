import type { CapturedMessage } from './Mailbox';

/** Returns the code in the newest of `messages` that was sent to `email`. */
export function findLatestCode(
  messages: CapturedMessage[],
  email: string,
): string {
  const code = messages.findLast(({ to }) => to === email)?.text.match(/\d{6}/);
  if (!code) {
    throw new Error(`No code was sent to ${email}`);
  }
  return code[0];
}

/** Returns the code in the newest message that the dev server captured for `email`. */
export async function fetchLatestCode(
  serverUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(`${serverUrl}/dev/mail`);
  const { items } = (await response.json()) as { items: CapturedMessage[] };
  return findLatestCode(items, email);
}
