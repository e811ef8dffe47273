.state {
  --badge-size: var(--size-listRow);
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xl);
  text-align: center;
}
