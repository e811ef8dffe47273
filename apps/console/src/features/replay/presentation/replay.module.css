.controls {
  composes: row grow from global;
}

.select {
  composes: secondary from global;
  flex: none;
  height: var(--size-control);
}

.slider {
  flex: 1;
  height: var(--size-control);
  cursor: pointer;
}

.player {
  composes: panel from global;
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) var(--space-lg);
  border: var(--size-outline) solid var(--color-warning);
}
