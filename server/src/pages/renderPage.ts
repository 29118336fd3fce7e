import escapeHtml from 'escape-html';

const STYLES = `
:root { color-scheme: light dark; --top: #F3DFC2; --bottom: #F4EEE3; --surface: #FFFBF4; --border: #A9BCB0; --text: #241E19; --link: #9A3E08; --danger: #A8231B }
@media (prefers-color-scheme: dark) {
  :root { --top: #30271F; --bottom: #1A1715; --surface: #2C2621; --border: #4C5E55; --text: #F2EADD; --link: #FF9A56; --danger: #FF9185 }
}
* { box-sizing: border-box }
html { min-height: 100%; background: linear-gradient(var(--top), var(--bottom)) }
body { max-width: 600px; margin: auto; padding: 24px 16px; color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header, h1, h2 { font-family: Bitter, Georgia, serif; font-weight: bold; line-height: 1.2 }
header { font-size: 28px }
h1 { margin-top: 0; font-size: 22px }
h2 { margin: 24px 0 -8px; font-size: 17px }
main { margin: 16px 0; padding: 20px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface) }
a { color: var(--link) }
footer a { display: inline-block; padding: 10px 16px 10px 0 }
label { display: block; margin-bottom: 16px; font-weight: 500 }
input, button { width: 100%; min-height: 48px; padding: 12px; font: inherit }
input { margin-top: 4px; border: 1px solid var(--border); border-radius: 8px; background: none; color: inherit }
button { border: 0; border-radius: 12px; background: #F5904A; color: #24140A; font-weight: 500; cursor: pointer }
[role=alert] { color: var(--danger); font-weight: 500 }`;

/** `title` is text. `bodyHtml` must already be escaped. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Earthshine</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>Earthshine</header>
    <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
    <footer><a href="/privacy">Privacy</a> <a href="/delete-account">Delete your account</a></footer>
  </body>
</html>`;
}
