.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-control);
  padding: 0 var(--space-lg);
  border-radius: var(--radius-control);
  font: var(--font-secondaryStrong);
  white-space: nowrap;

  &[data-variant='toggle'] {
    padding: 0 var(--space-md);
  }
  &[data-variant='plain'] {
    color: var(--color-primary);
  }
  &:hover,
  &[data-variant='secondary'] {
    background: var(--color-fieldFill);
  }
  &[data-variant='primary'],
  &[aria-pressed='true'] {
    background: var(--color-primary);
    color: var(--color-onAccent);
  }
  &[data-variant='danger'] {
    background: var(--color-danger);
    color: var(--color-onAccent);
  }
  &:hover {
    box-shadow: inset 0 0 0 var(--size-control) var(--color-fieldFill);
  }
  &:active {
    opacity: 0.6;
  }
  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }
}

.iconButton {
  composes: button;
  width: var(--size-control);

  &[data-variant] {
    padding: 0;
  }
  &[data-variant='danger'] {
    background: var(--color-fieldFill);
    color: var(--color-danger);
  }
}

.spinner {
  animation: rotation 1s linear infinite;
}

@keyframes rotation {
  to {
    rotate: 360deg;
  }
}
