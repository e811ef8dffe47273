.form {
  display: grid;
  gap: var(--space-sm);

  & textarea {
    min-height: var(--size-mapButton);
    max-height: 8lh;
    field-sizing: content;
  }
  & [type='submit'] {
    flex: 1;
    font: var(--font-heading);
  }
}

.vertexButtons {
  display: flex;
  margin-block: calc(var(--space-xs) * -1);

  & > :last-child {
    margin-left: auto;
  }
}

.colors {
  display: flex;
  justify-content: space-between;

  & > input {
    flex: 0 1 var(--size-control);
    aspect-ratio: 1;
    padding: var(--space-xs);
    border: var(--size-outline) solid transparent;
    border-radius: var(--radius-round);
    background: currentColor content-box;
    appearance: none;
    cursor: pointer;
    filter: drop-shadow(0 0 1px var(--color-secondaryText));
  }
  & > input:checked {
    border-color: var(--color-text);
    filter: none;
  }
}

.actions {
  composes: row from global;
  position: sticky;
  /* Extends over the panel's padding, where scrolled fields would show. */
  bottom: calc(var(--space-lg) * -1);
  margin: 0 calc(var(--space-lg) * -1) calc(var(--space-lg) * -1);
  padding: var(--space-sm) var(--space-lg);
  border-top: var(--border);
  background: var(--color-card);
}

.selectedVertex {
  width: var(--space-sm);
  aspect-ratio: 1;
  border-radius: var(--radius-round);
  background: var(--color-mapLine);
}
