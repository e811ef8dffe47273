.controls {
  composes: row grow from global;

  /* The coordinate readout needs the room until a replay starts. */
  @container (width < 560px) {
    &[data-live='true'] > :is(select, :last-child) {
      display: none;
    }
  }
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

  @media (width < 600px) or (height < 560px) {
    gap: var(--space-sm);
    padding: 0 var(--space-sm);

    & strong {
      display: block;
      font: var(--font-secondaryStrong);
    }
    & p {
      font: var(--font-caption);
    }
  }
}
