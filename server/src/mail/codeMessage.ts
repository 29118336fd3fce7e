import { CODE_LIFETIME_MINUTES } from '@earthshine/domain/account/accountApi';
import type { MailMessage } from './mailer';

export type CodePurpose = 'signIn' | 'deletion';

const WORDING_BY_PURPOSE: Record<
  CodePurpose,
  { codeName: string; instruction: string }
> = {
  signIn: {
    codeName: 'sign-in code',
    instruction: 'Enter this code in the Earthshine app to sign in:',
  },
  deletion: {
    codeName: 'account deletion code',
    instruction:
      'Enter this code on the deletion page to delete your Earthshine account for good:',
  },
};

const FOOTER = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this email.`;

export function createCodeMessage(
  to: string,
  code: string,
  purpose: CodePurpose,
): MailMessage {
  const { codeName, instruction } = WORDING_BY_PURPOSE[purpose];
  return {
    to,
    subject: `${code} is your Earthshine ${codeName}`,
    text: `${instruction}\n\n${code}\n\n${FOOTER}\n`,
    html: `<!doctype html>
<html lang="en">
  <head><meta name="viewport" content="width=device-width"></head>
  <body style="margin:0;padding:24px 16px;background:#F4EEE3;color:#241E19;font:16px/1.5 system-ui,Arial,sans-serif">
    <div style="max-width:420px;margin:auto;padding:24px;background:#FFFBF4;border:1px solid #A9BCB0;border-radius:14px">
      <h1 style="margin:0;font:bold 24px Georgia,serif">Earthshine</h1>
      <p>${instruction}</p>
      <p style="padding:16px;background:#F4C78F;border-radius:12px;font-size:32px;font-weight:bold;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;color:#54483D;font-size:14px">${FOOTER}</p>
    </div>
  </body>
</html>`,
  };
}
