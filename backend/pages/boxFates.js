import { html } from './html.js';
import { renderPage } from './layout.js';
import { field, hidden } from './parts.js';

const nameOf = (part, box) => `${part}-${box.id}`;

/** What the form says of a box. It has no `way` if the form did not ask about it. */
export const readFate = (form, box) => ({
  boxId: box.id,
  way: form[nameOf('way', box)],
  successorId: box.successors.find(({ id }) => id === form[nameOf('successor', box)])?.id,
  name: form[nameOf('name', box)],
});

const successorField = (box, { successorId, error }) =>
  field(
    { name: nameOf('successor', box), label: 'Who takes over', error },
    (attributes) =>
      html`<select ${attributes}>
        <option value="">Choose a person</option>
        ${box.successors.map(({ id, name, email }) => html`<option value="${id}" ${id === successorId && html`selected`}>${name} (${email})</option>`)}
      </select>`,
  );

const nameField = (box, { name, error }) =>
  field(
    {
      name: nameOf('name', box),
      label: 'Name of the box',
      hint: `Type “${box.name}” to confirm. Its classes, memberships and results are deleted for everyone.`,
      error,
    },
    (attributes) => html`<input ${attributes} value="${name}" autocomplete="off" />`,
  );

const WAYS = [
  { way: 'handOver', title: 'Hand it over', fieldOf: successorField },
  { way: 'close', title: 'Close it', fieldOf: nameField },
];

const choices = (box, fate) =>
  WAYS.map(({ way, title, fieldOf }) => {
    const isChosen = way === (fate.way ?? 'handOver');
    return html`<div class="choice">
      <input
        type="radio"
        id="${nameOf(way, box)}"
        name="${nameOf('way', box)}"
        value="${way}"
        ${isChosen && html`checked`}
      />
      <label for="${nameOf(way, box)}">${title}</label>
      ${fieldOf(box, { ...fate, error: isChosen && fate.error })}
    </div>`;
  });

const onlyClosing = (box, fate) => html`
  <p>Nobody else in it has an account, so it closes when you go.</p>
  ${[hidden(nameOf('way', box), 'close'), nameField(box, { ...fate, error: fate.way === 'close' && fate.error })]}
`;

/** Asks the last admin what becomes of each of `boxes`. The form sends the `code` again, as its proof. */
export const renderBoxesStep = ({ request, code, boxes, fates }) =>
  renderPage({
    heading: 'One more step',
    lead: 'Nothing has been deleted yet. A box always has an admin, so choose who runs it next, or close it.',
    content: html`<form class="stack" method="post" action="/delete-account/${request.id}" novalidate>
      ${hidden('code', code)}
      ${boxes.map(
        (box, index) =>
          html`<fieldset class="card stack">
            <legend>You are the only admin of ${box.name}</legend>
            ${(box.hasOthers ? choices : onlyClosing)(box, fates[index])}
          </fieldset>`,
      )}
      <button class="danger">Delete my account</button>
    </form>`,
  });
