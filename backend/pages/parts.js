import { isEmail } from '@kettlehour/rules/emails';
import { html } from './html.js';

/** A panel with a row for each term. */
export const facts = (rows) =>
  html`<dl>
    ${Object.entries(rows).map(
      ([term, text]) =>
        html`<div>
          <dt>${term}</dt>
          <dd>${text}</dd>
        </div>`,
    )}
  </dl>`;

export const bullets = (items) =>
  html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;

export const contactOf = ({ contact }) =>
  isEmail(contact)
    ? html`<a href="mailto:${contact.split('@').map(encodeURIComponent).join('@')}">${contact}</a>`
    : contact;

export const operatorFacts = (operator) => facts({ Operator: operator.name, Contact: contactOf(operator) });

export const failure = (message) => message && html`<p class="notice" role="alert">${message}</p>`;

export const hidden = (name, value) => html`<input type="hidden" name="${name}" value="${value}" />`;

/** `control` takes the attributes that tie it to its label, error and hint. */
export const field = ({ name, label, hint, error }, control) =>
  html`<div class="field">
    <label for="${name}">${label}</label>
    ${control(html`id="${name}" name="${name}" aria-describedby="${name}-help" aria-invalid="${String(Boolean(error))}"`)}
    <div id="${name}-help">
      ${error && html`<p class="error" role="alert">${error}</p>`} ${hint && html`<p>${hint}</p>`}
    </div>
  </div>`;
