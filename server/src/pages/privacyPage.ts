import { PRIVACY_SECTIONS } from '@earthshine/domain/account/privacyPolicy';
import escapeHtml from 'escape-html';
import { renderPage } from './renderPage';

export function renderPrivacyPage(contactEmail: string): string {
  const sections = [
    ...PRIVACY_SECTIONS,
    { title: 'Questions', paragraphs: [`Write to ${contactEmail}.`] },
  ];
  const elements = sections.flatMap(({ title, paragraphs }) => [
    `<h2>${escapeHtml(title)}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
  ]);
  return renderPage('Privacy', elements.join('\n'));
}
