import { escape, FONT } from './html.js';

const STYLE = `
:root { color-scheme: light dark; --canvas: #f8f8f8; --surface: #fff; --line: #e0e0e0; --ink: #1a1a1a; --soft: #555;
  --brand: #6200ee; --on-fill: #fff }
@media (prefers-color-scheme: dark) {
  :root { --canvas: #0f0f0f; --surface: #1c1c1e; --line: #2c2c2e; --ink: #f2f2f7; --soft: #aeaeb2;
    --brand: #bb86fc; --on-fill: #000 }
}
body { margin: 0; padding: 14vh 16px 24px; background: var(--canvas); color: var(--ink); font: 16px/1.5 ${FONT} }
main { max-width: 420px; margin: auto }
header { display: flex; align-items: center; gap: 10px; padding: 20px 24px; border-radius: 16px 16px 0 0;
  background: linear-gradient(135deg, #6200ee, #3700b3); color: #fff; font-size: 20px; font-weight: 800 }
section { padding: 24px; border: 1px solid var(--line); border-top: 0; border-radius: 0 0 16px 16px;
  background: var(--surface) }
h1 { margin: 0; font-size: 24px; line-height: 1.25; font-weight: 800 }
p { margin: 12px 0 0; color: var(--soft) }
button { width: 100%; min-height: 54px; margin-top: 24px; border: 0; border-radius: 14px; background: var(--brand);
  color: var(--on-fill); font: inherit; font-weight: 700; cursor: pointer }
button:active { opacity: 0.8 }
button:focus-visible { outline: 2px solid var(--brand); outline-offset: 3px }`;

const MARK = `<svg width="32" height="32" viewBox="0 0 96 96" fill="none" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
<path d="M30 42 25 24c-2-8 3-14 11-14h24c8 0 13 6 11 14l-5 18" stroke="#fff" stroke-width="9"/>
<path d="M33 88a31 31 0 1 1 30 0z" fill="#fff"/><path d="M48 45v16l11 8" stroke="#6200ee" stroke-width="6"/></svg>`;

/** The page behind a link in a mail. Every part is plain text, and the `button` posts to the page's own address. */
export const renderPage = ({ heading, paragraphs, button }) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${escape(heading)} · Kettlehour</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<header>${MARK}Kettlehour</header>
<section>
<h1>${escape(heading)}</h1>
${paragraphs.map((text) => `<p>${escape(text)}</p>`).join('\n')}
${button ? `<form method="post"><button>${escape(button)}</button></form>` : ''}
</section>
</main>
</body>
</html>`;
