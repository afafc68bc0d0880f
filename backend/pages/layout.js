import { readFileSync } from 'node:fs';
import { FONT } from '../mail/html.js';
import { html, trusted } from './html.js';

const STYLE = trusted(`<style>${readFileSync(new URL('page.css', import.meta.url))}body{font-family:${FONT}}</style>`);

const MARK = html`<svg
  width="32"
  height="32"
  viewBox="0 0 96 96"
  fill="none"
  stroke-linecap="round"
  stroke-linejoin="round"
  aria-hidden="true"
>
  <path d="M30 42 25 24c-2-8 3-14 11-14h24c8 0 13 6 11 14l-5 18" stroke="#fff" stroke-width="9" />
  <path d="M33 88a31 31 0 1 1 30 0z" fill="#fff" />
  <path d="M48 45v16l11 8" stroke="#6200ee" stroke-width="6" />
</svg>`;

/** The frame of every page. It is whole in itself, and needs no script. */
export const renderPage = ({ heading, lead, isWide, content }) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${heading} · Kettlehour</title>
        ${STYLE}
      </head>
      <body class="${isWide && 'wide'}">
        <header>
          <div class="column">
            <div class="brand">${MARK}Kettlehour</div>
            <h1>${heading}</h1>
            ${lead && html`<p>${lead}</p>`}
          </div>
        </header>
        <main><div class="column">${content}</div></main>
        <footer class="column">
          <nav>
            <a href="/privacy">Privacy</a>
            <a href="/terms">Terms</a>
            <a href="/delete-account">Delete account</a>
          </nav>
        </footer>
      </body>
    </html>`.text;

/** A few words, and perhaps a `button` that posts to the page's own address. */
export const renderMessage = ({ heading, paragraphs, button }) =>
  renderPage({
    heading,
    content: html`<div class="card stack">
      ${paragraphs.map((text) => html`<p>${text}</p>`)}
      ${button && html`<form method="post"><button>${button}</button></form>`}
    </div>`,
  });
