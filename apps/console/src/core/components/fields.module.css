.field {
  display: grid;
  gap: var(--space-xs);
  width: 100%;

  & > p {
    padding: 0 var(--space-md);
  }
}

.frame {
  position: relative;

  & > label {
    position: absolute;
    inset: var(--space-sm) auto auto var(--space-md);
    pointer-events: none;
  }
  & > :is(input, select, textarea) {
    display: block;
    width: 100%;
    padding: 0 var(--space-md) var(--space-sm);
    /* Unlike padding, a border keeps scrolled text clear of the label. */
    border-top: var(--space-xl) solid transparent;
    border-radius: var(--radius-control);
    background: var(--color-fieldFill);
    outline-offset: calc(var(--size-outline) * -1);
    resize: none;
  }
  & > select {
    padding-left: var(--space-sm);
    border-right: var(--space-sm) solid transparent;
  }
  & > [aria-invalid='true'] {
    outline: var(--size-outline) solid var(--color-danger);
  }
}
