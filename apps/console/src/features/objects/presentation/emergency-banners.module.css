.banners {
  flex: none;
  max-height: 25dvh;
  overflow-y: auto;
  pointer-events: auto;
}

.banner {
  display: grid;
  grid-template: 'icon title actions' 'icon detail actions' / auto 1fr auto;
  align-items: center;
  column-gap: var(--space-md);
  padding: var(--space-sm) var(--space-lg) var(--space-sm) var(--space-xl);
  background: var(--color-danger);
  color: var(--color-onAccent);

  & + & {
    border-top: var(--size-divider) solid;
  }
  & > svg {
    grid-area: icon;
  }
  & > p {
    grid-area: detail;
    font: var(--font-secondary);
    font-variant-numeric: tabular-nums;
  }

  @media (width < 600px) {
    grid-template: 'title actions' 'detail detail' / 1fr auto;
    padding-inline: var(--space-md);

    & > svg {
      display: none;
    }
  }
}

.actions {
  composes: row from global;
  grid-area: actions;

  & > button[data-variant] {
    background: var(--color-onAccent);
    color: var(--color-danger);
    outline-color: var(--color-onAccent);
  }
}
