.hint {
  composes: panel from global;
  display: flex;
  align-items: center;
  min-height: var(--size-control);
  font: var(--font-secondary);

  & > p {
    padding: var(--space-xs) var(--space-lg);
  }
}
