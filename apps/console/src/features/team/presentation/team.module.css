.age {
  flex: none;
  color: var(--color-secondaryText);
  font: var(--font-secondaryStrong);
  font-variant-numeric: tabular-nums;

  &[data-freshness='stale'] {
    color: var(--color-warning);
  }
  &[data-freshness='expired'] {
    color: var(--color-danger);
  }
}

.filter {
  composes: row secondary tabular from global;
  flex: none;
  min-height: var(--size-control);
  padding: 0 var(--space-lg);
  border-bottom: var(--border);
  cursor: pointer;

  & > input {
    width: var(--size-smallIcon);
    height: var(--size-smallIcon);
  }
}

.emptyText {
  composes: secondary from global;
  padding: var(--space-lg);
}

.coordinate {
  display: flex;
  align-items: center;
  min-height: var(--size-control);
  padding-left: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-fieldFill);
}

.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-md);
  font: var(--font-secondary);
}
