/* use-theme.ts defines the token variables. */
:root {
  --font-family: 'Inter Variable', sans-serif;
  --border: var(--size-divider) solid var(--color-divider);
  --shadow: 0 2px 12px var(--color-shadow);
  --size-control: var(--size-badge);
  accent-color: var(--color-primary);
}

@media (pointer: coarse) {
  :root {
    --size-control: var(--size-touchTarget);
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  scrollbar-width: thin;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

h1 {
  font: var(--font-readout);
  letter-spacing: -0.02em;
}

h2,
strong {
  font: var(--font-heading);
}

ul,
ol,
fieldset {
  padding: 0;
  border: 0;
  list-style: none;
}

button,
input,
select,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
select,
summary {
  cursor: pointer;
}

option,
optgroup {
  background: var(--color-card);
}

svg,
img {
  flex: none;
}

::placeholder {
  color: var(--color-secondaryText);
}

:focus-visible {
  outline: var(--size-outline) solid var(--color-team);
  outline-offset: var(--size-divider);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.wrapped {
  flex-wrap: wrap;
}

.grow {
  flex: 1;
}

.panel {
  border-radius: var(--radius-panel);
  background: var(--color-panel);
  box-shadow: var(--shadow);
  backdrop-filter: blur(20px);
  pointer-events: auto;

  @media (prefers-reduced-transparency) or (prefers-contrast: more) {
    background: var(--color-card);
    backdrop-filter: none;
  }
}

.card {
  padding: var(--space-lg);
  border-radius: var(--radius-panel);
  background: var(--color-card);
}

.secondary {
  color: var(--color-secondaryText);
  font: var(--font-secondary);
}

.label {
  color: var(--color-secondaryText);
  font: var(--font-label);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.tabular {
  font-variant-numeric: tabular-nums;
}

.code {
  font: var(--font-title);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.06em;
  user-select: all;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.multiline {
  white-space: pre-line;
}

.warning {
  color: var(--color-warning);
}

.danger {
  color: var(--color-danger);
}
