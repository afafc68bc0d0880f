:root {
  color-scheme: light dark;
  --canvas: #f8f8f8;
  --surface: #fff;
  --line: #e0e0e0;
  --field: #fff;
  --ink: #1a1a1a;
  --ink-soft: #555;
  --ink-faint: #626262;
  --brand: #6200ee;
  --highlight: #005cc4;
  --on-fill: #fff;
  --positive: #17702f;
  --danger: #b92222;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0f0f0f;
    --surface: #1c1c1e;
    --line: #2c2c2e;
    --field: #2c2c2e;
    --ink: #f2f2f7;
    --ink-soft: #aeaeb2;
    --ink-faint: #98989d;
    --brand: #bb86fc;
    --highlight: #4db6ff;
    --on-fill: #000;
    --positive: #30d158;
    --danger: #ff6b61;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  --width: 34rem;
  background: var(--canvas);
  color: var(--ink);
  line-height: 1.55;
  overflow-wrap: anywhere;
}
body.wide {
  --width: 48rem;
}
.column {
  max-width: var(--width);
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding-block: 20px 56px;
  background: linear-gradient(135deg, #6200ee, #3700b3);
  color: #fff;
}
header p {
  margin-top: 8px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.25rem;
  font-weight: 800;
}
main {
  margin-top: -24px;
  padding-top: 24px;
  border-radius: 24px 24px 0 0;
  background: var(--canvas);
}
main .column > * + * {
  margin-top: 12px;
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
  margin-block: 32px 24px;
  font-size: 0.875rem;
}
nav a {
  padding-block: 12px;
  font-weight: 600;
}

h1 {
  margin-top: 28px;
  font-size: clamp(1.625rem, 6vw, 2.25rem);
  line-height: 1.2;
  font-weight: 800;
}
h2 {
  padding-top: 20px;
  font-size: 1.25rem;
  line-height: 1.3;
  font-weight: 800;
}
h2:first-child {
  padding-top: 0;
}
main p,
li,
dd {
  color: var(--ink-soft);
}
strong,
dt,
label,
legend {
  color: var(--ink);
  font-weight: 700;
}
ul {
  padding-left: 22px;
}
li + li {
  margin-top: 6px;
}
li::marker {
  color: var(--brand);
}
a {
  color: var(--highlight);
}
:focus-visible {
  outline: 2px solid var(--highlight);
  outline-offset: 2px;
}

dl,
.card {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
}
dl > div {
  padding: 12px 16px;
}
dl > div + div {
  border-top: 1px solid var(--line);
}
@media (min-width: 40rem) {
  .wide dl > div {
    display: grid;
    grid-template-columns: 11rem 1fr;
    column-gap: 20px;
  }
}
.card {
  min-width: 0;
  padding: 16px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
/* A floated legend is laid out like any other child, and not on the border. */
legend {
  float: left;
  padding: 0;
  font-size: 1.0625rem;
}

main .notice {
  padding: 12px 16px;
  border: 1px solid var(--line);
  border-left: 4px solid var(--positive);
  border-radius: 14px;
  background: var(--surface);
  color: var(--ink);
}
.notice[role='alert'] {
  border-left-color: var(--danger);
}

input,
select,
button {
  font: inherit;
}
.field :is(input, select) {
  width: 100%;
  height: 52px;
  margin-top: 6px;
  padding-inline: 14px;
  text-overflow: ellipsis;
  border: 1px solid var(--ink-faint);
  border-radius: 14px;
  background: var(--field);
  color: var(--ink);
}
.field [aria-invalid='true']:is(input, select) {
  border: 2px solid var(--danger);
}
.field p {
  margin-top: 6px;
  font-size: 0.875rem;
}
.field .error {
  color: var(--danger);
  font-weight: 600;
}
#code {
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: 0.15em;
}

.choice {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
}
.choice > input {
  width: 24px;
  height: 24px;
  accent-color: var(--highlight);
}
.choice > label {
  padding: 10px;
}
.choice > .field {
  grid-column: 1 / -1;
}
.choice > input:not(:checked) ~ .field {
  display: none;
}
.choice .field label {
  color: var(--ink-soft);
  font-size: 0.875rem;
}

button {
  width: 100%;
  min-height: 54px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--brand);
  color: var(--on-fill);
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
button.danger {
  background: var(--danger);
}
.links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}
.links :is(a, button) {
  width: auto;
  min-height: 44px;
  padding: 10px 4px;
  background: none;
  color: var(--highlight);
  font-size: 0.9375rem;
  font-weight: 700;
  text-decoration: none;
}

@media print {
  header {
    background: none;
    color: inherit;
  }
  nav {
    display: none;
  }
}
