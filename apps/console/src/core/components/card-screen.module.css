.screen {
  --grid-line: var(--color-divider) var(--size-divider), transparent 0;
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: var(--space-lg);
  background:
    linear-gradient(var(--grid-line)), linear-gradient(90deg, var(--grid-line));
  background-position: center;
  background-size: 96px 96px;
}

.card {
  composes: stack from global;
  width: min(100%, var(--size-mapPanelWidth));
  padding: var(--space-xxl);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  box-shadow: var(--shadow);

  & > h1 {
    font: var(--font-title);
  }
}

.message {
  margin-bottom: var(--space-sm);
  color: var(--color-secondaryText);
}
