.row {
  composes: row from global;
  min-height: var(--size-control);
  cursor: pointer;
}

.texts {
  display: grid;
  flex: 1;
}

.switch {
  flex: none;
  width: var(--size-badge);
  padding: var(--space-xs);
  border-radius: var(--radius-round);
  background: var(--color-stale);
  appearance: none;
  cursor: pointer;

  &::before {
    display: block;
    width: var(--size-smallIcon);
    aspect-ratio: 1;
    border-radius: inherit;
    background: var(--color-onStale);
    content: '';
    transition: translate 0.15s;
  }
  &:checked {
    background: var(--color-primary);
  }
  &:checked::before {
    background: var(--color-onAccent);
    translate: 100%;
  }
}
