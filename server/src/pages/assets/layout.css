@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/inter-latin-wght-normal.woff2') format('woff2');
}

/* The tokens of LOOK.md. */
:root {
  --background: #f4f5f7;
  --surface: #ffffff;
  --hero: #14161c;
  --control: rgb(20 28 56 / 6%);
  --border: #e6e8ec;
  --text: #14161c;
  --secondary-text: #5b6170;
  --accent-fill: #2346e6;
  --accent: #2346e6;
  --accent-tint: #e9edfe;
  --danger: #b42323;
  --danger-fill: #c92a2a;
  --column-width: 32rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0c10;
    --surface: #181b22;
    --hero: #1f232c;
    --control: rgb(255 255 255 / 10%);
    --border: #2a2f3a;
    --text: #ffffff;
    --secondary-text: #a9b0bf;
    --accent-fill: #3a5bf0;
    --accent: #8aa2ff;
    --accent-tint: #232b4d;
    --danger: #ff8a8a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  line-break: strict;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
  word-break: auto-phrase;
}

h2 {
  font-size: 1rem;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.site-header,
main,
.site-footer > * {
  width: 100%;
  max-width: var(--column-width);
  margin-inline: auto;
  padding-inline: 16px;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 60px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding-bottom: 24px;
}

.site-footer {
  position: sticky;
  bottom: 0;
  padding-block: 12px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.logo {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.1875rem;
  font-weight: 800;
}

.logo svg {
  width: 24px;
  color: var(--accent);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.card:target {
  outline: 2px solid var(--accent);
}

.secondary {
  color: var(--secondary-text);
}

.hint {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.message {
  align-items: center;
  padding: 32px 20px;
  text-align: center;
  word-break: auto-phrase;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}

.message-icon svg {
  width: 32px;
  height: 32px;
}

.text-link {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.button-row > * {
  flex: 1 1 7rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  padding: 8px 12px;
  border: 0;
  border-radius: 27px;
  background: var(--control);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  background: var(--accent-fill);
  color: #ffffff;
}

.button.danger {
  background: var(--danger-fill);
  color: #ffffff;
}

.button:active,
.text-link:active {
  opacity: 0.7;
}
