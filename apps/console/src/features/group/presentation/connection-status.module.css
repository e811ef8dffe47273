.chip {
  composes: row from global;
  flex: none;
  font: var(--font-secondaryStrong);

  &::before {
    width: var(--size-statusDot);
    aspect-ratio: 1;
    border-radius: var(--radius-round);
    background: var(--color-secondaryText);
    content: '';
  }
  &[data-status='live']::before {
    background: var(--color-success);
  }
  &[data-status='stale']::before {
    background: var(--color-warning);
  }
  &[data-status='disconnected']::before {
    background: var(--color-danger);
  }
}

.notice {
  composes: stack from global;
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--color-warning) 14%, transparent);
  font: var(--font-secondary);

  & strong {
    display: block;
    font: var(--font-secondaryStrong);
  }
}
