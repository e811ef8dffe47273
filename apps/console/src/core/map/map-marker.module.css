.marker {
  /* A drag leaves an inline value, and only the button may take clicks. */
  pointer-events: none !important;
}

.button {
  --badge-size: var(--size-marker);
  --badge-font: var(--font-label);
  --badge-border: var(--size-outline) solid var(--color-card);
  --badge-shadow: 0 1px 4px var(--color-scrim);
  position: relative;
  display: flex;
  border-radius: var(--radius-round);
  pointer-events: auto;

  &[data-level='selection'] {
    box-shadow: 0 0 0 var(--space-sm)
      color-mix(in srgb, var(--color-team) 30%, transparent);
  }
  &[data-level='emergency'] {
    box-shadow: 0 0 0 var(--space-md)
      color-mix(in srgb, var(--color-danger) 35%, transparent);
  }
}

.label {
  position: absolute;
  top: calc(100% + var(--size-outline));
  left: 50%;
  display: flex;
  gap: var(--space-xs);
  padding: var(--size-outline) var(--space-sm);
  border-radius: var(--radius-round);
  background: var(--color-panel);
  font: var(--font-label);
  white-space: nowrap;
  translate: -50%;
}

.name {
  composes: truncated from global;

  :is([data-level='object'], [data-level='team']) & {
    max-width: 18ch;
  }
}

.detail {
  color: var(--color-secondaryText);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
}
