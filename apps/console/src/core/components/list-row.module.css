.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  height: 100%;
  text-align: start;
}

.button {
  composes: row;
  padding: 0 var(--space-lg);
  outline-offset: calc(var(--size-outline) * -1);

  &:hover,
  &[aria-current='true'] {
    background: var(--color-fieldFill);
  }
}

.texts {
  display: grid;
  flex: 1;
}
