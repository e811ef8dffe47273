.dialog {
  width: var(--size-sheetWidth);
  margin: auto;
  padding: var(--space-xl);
  border: var(--border);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  color: var(--color-text);
  pointer-events: auto;

  &::backdrop {
    background: var(--color-scrim);
  }
}

.header {
  display: flex;
  align-items: center;
  margin: calc(var(--space-sm) * -1) calc(var(--space-sm) * -1)
    calc(var(--space-sm) * -1) 0;

  & > h2 {
    flex: 1;
    font: var(--font-readout);
    letter-spacing: -0.02em;
  }
}

.actions {
  composes: row from global;
  justify-content: end;
  margin-top: var(--space-sm);
}
