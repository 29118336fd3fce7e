import {
  CODE_LIFETIME_MINUTES,
  DELETION_CONFIRMATION,
} from '@earthshine/domain/account/accountApi';
import escapeHtml from 'escape-html';
import { renderPage } from './renderPage';

function renderError(message: string | null): string {
  return message ? `<p role="alert">${escapeHtml(message)}</p>` : '';
}

export function renderEmailPage(
  email: string,
  errorMessage: string | null,
): string {
  return renderPage(
    'Delete your account',
    `<p>This deletes your account with its journal, photos, saved places, alerts and sighting reports. It can't be undone.</p>
     <p>We'll email you a code to check that it's you.</p>
     <form method="post" action="/delete-account">
       <label>Email address
         <input name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}">
       </label>
       ${renderError(errorMessage)}
       <button>Email me a code</button>
     </form>`,
  );
}

export function renderConfirmationPage(
  email: string,
  errorMessage: string | null,
): string {
  return renderPage(
    'Check your email',
    `<p>We sent a code to <strong>${escapeHtml(email)}</strong>. It expires in ${CODE_LIFETIME_MINUTES} minutes.</p>
     <form method="post" action="/delete-account/confirm">
       <input name="email" type="hidden" value="${escapeHtml(email)}">
       <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
       <label>Type ${DELETION_CONFIRMATION} to confirm <input name="confirmation" autocomplete="off" required></label>
       ${renderError(errorMessage)}
       <button>Delete my account and data</button>
     </form>
     <p><a href="/delete-account">Send a new code</a></p>`,
  );
}

export function renderResultPage(email: string, hadAccount: boolean): string {
  const address = `<strong>${escapeHtml(email)}</strong>`;
  return hadAccount
    ? renderPage(
        'Your account is deleted',
        `<p>Everything stored for ${address} has been deleted. Phones that are signed in clear their copy when they next connect.</p>`,
      )
    : renderPage(
        'Nothing to delete',
        `<p>There is no Earthshine account for ${address}.</p>`,
      );
}
