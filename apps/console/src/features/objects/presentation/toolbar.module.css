.toolbar {
  composes: panel from global;
  display: flex;
  padding: var(--space-xs);

  @container (width < 500px) {
    & > button[data-variant] {
      flex-direction: column;
      gap: 0;
      width: var(--size-touchTarget);
      padding: 0;
      font: var(--font-label);
    }
  }
}
