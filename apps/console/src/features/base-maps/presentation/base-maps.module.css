.attribution {
  composes: panel from global;
  margin-left: auto;
  padding: var(--size-outline) var(--space-sm);
  font: var(--font-caption);

  @container (width < 560px) {
    font: var(--font-fine);
  }
}

.google {
  margin-right: var(--space-xs);
  font:
    400 14px Roboto,
    sans-serif;
  white-space: nowrap;
}

.item {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-md);
  border: var(--border);
  border-radius: var(--radius-control);
  background: var(--color-card);

  & progress {
    width: 100%;
  }
}

.gridLabel {
  display: block;
  padding: 0 var(--space-xs);
  border-radius: var(--space-xs);
  background: var(--color-panel);
  font: var(--font-label);
  white-space: nowrap;
}
