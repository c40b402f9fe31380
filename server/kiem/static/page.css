:root {
  --background: #faf7f3;
  --surface: #ffffff;
  --border: #ede0e8;
  --input-border: #8f8798;
  --text: #2b2530;
  --text-secondary: #625c68;
  --primary: #5f5c92;
  --on-primary: #ffffff;
  --primary-container: #eeedf8;
  --accent: #984d7a;
  --warning: #855510;
  --warning-container: #fbf0dc;
  --danger: #ad3239;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1b1621;
    --surface: #282130;
    --border: #3f3548;
    --input-border: #857c91;
    --text: #f5f1f6;
    --text-secondary: #b5adbc;
    --primary: #b7b4e6;
    --on-primary: #1f1b38;
    --primary-container: #322f4d;
    --accent: #e2a5c8;
    --warning: #e9c07d;
    --warning-container: #40321a;
    --danger: #f4a3a3;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
section:focus-visible {
  outline: none;
}

body {
  display: grid;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text-secondary);
  font:
    1rem/1.45 'Geist Variable',
    system-ui,
    sans-serif;
  text-align: center;
}

main {
  display: flex;
  flex-direction: column;
  width: 100%;
  min-width: 0;
  max-width: 30rem;
  margin-inline: auto;
}

.art img {
  display: block;
  width: 100%;
  height: 15rem;
}
.art-welcome img {
  object-fit: cover;
  object-position: center 32%;
}
.art-locked img {
  padding: 16px 0 40px;
  object-fit: contain;
}

.sheet,
section,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.sheet {
  position: relative;
  flex: 1;
  margin-top: -32px;
  padding: 28px 20px 16px;
  border-radius: 32px 32px 0 0;
  background: var(--surface);
}

h1,
h2 {
  color: var(--text);
  font-family: 'Cormorant Garamond', 'Iowan Old Style', Palatino, Georgia, serif;
  font-weight: 700;
  line-height: 1.12;
  overflow-wrap: anywhere;
  text-wrap: balance;
}
h1 {
  font-size: 2.125rem;
}
h2 {
  margin: 8px 0 -8px;
  font-size: 1.5rem;
}
.accent {
  color: var(--accent);
}

.overline {
  margin-bottom: -8px;
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.15em;
  text-transform: uppercase;
}
:lang(ar) .overline {
  font-size: 0.875rem;
  letter-spacing: 0;
}
.caption {
  font-size: 0.875rem;
}
.notice {
  padding: 16px;
  border-radius: 14px;
  background: var(--warning-container);
  color: var(--warning);
}

.button,
.text-button,
select {
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 20px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  text-decoration: none;
}
.button.secondary {
  border: 1px solid var(--primary);
  background: none;
  color: var(--primary);
}
.button:hover,
.text-button:hover {
  opacity: 0.9;
}
.button:active,
.button:disabled,
.text-button:active {
  opacity: 0.65;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.button-row .button {
  flex: 1 1 8rem;
  padding-inline: 8px;
}
.button-row:not(:has(a)) {
  display: none;
}

.code-card {
  padding: 16px 16px 4px;
  border-radius: 20px;
  background: var(--primary-container);
}
.code {
  color: var(--text);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  user-select: all;
}

.field {
  display: grid;
  gap: 8px;
  text-align: start;
}
.field label {
  color: var(--text);
  font-weight: 700;
}
#password {
  outline-offset: -1px;
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
#password[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}
.error:empty {
  margin-top: -8px;
}
.field .checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 500;
}
.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

select {
  align-self: center;
  margin-top: auto;
  padding-inline: 8px;
  background: var(--surface);
  field-sizing: content;
}

@media (min-width: 32rem) {
  main {
    align-self: center;
    margin-block: 32px;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 32px;
  }
  .sheet {
    padding-inline: 32px;
  }
}
