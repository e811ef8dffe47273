.screen {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: 100% / clamp(240px, 25vw, 376px) 1fr;
  background: var(--color-background);
  pointer-events: auto;

  @media (width < 700px) {
    display: block;
    overflow-y: auto;
  }
}

.navigation {
  composes: card from global;
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  margin: var(--space-lg) 0 var(--space-lg) var(--space-lg);
  overflow: auto;

  & > h1 {
    margin-bottom: var(--space-sm);
  }
  & > hr {
    border: 0;
    border-top: var(--border);
  }
  & > a {
    display: flex;
    flex: none;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--size-touchTarget);
    padding: 0 var(--space-md);
    border-radius: var(--radius-control);
    color: inherit;
    font: var(--font-heading);
    text-decoration: none;
  }
  & > a:hover {
    background: var(--color-fieldFill);
  }
  & > a[aria-current] {
    background: var(--color-primary);
    color: var(--color-onAccent);
  }

  @media (width < 700px) {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(90px, 1fr));
    margin: var(--space-sm);
    padding: var(--space-xs);

    & > :is(h1, hr) {
      display: none;
    }
    & > a {
      flex-direction: column;
      justify-content: center;
      gap: 0;
      padding: 0;
      font: var(--font-label);
      white-space: nowrap;
    }
  }
}

.page {
  --list-max-height: 60dvh;
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 800px);
  gap: var(--space-lg);
  place-content: start center;
  padding: var(--space-xxl) var(--space-xl);
  overflow-y: auto;

  & > h2 {
    font: var(--font-title);
  }
  & h3 {
    font: var(--font-heading);
  }

  @media (width < 700px) {
    padding: var(--space-sm);
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  align-items: start;
  gap: var(--space-md);
}

.fullRow {
  grid-column: 1 / -1;
}

.role {
  height: var(--size-control);
  font: var(--font-secondaryStrong);
}

.actionCard {
  composes: card row wrapped from global;

  & > p {
    flex: 1 1 240px;
  }
}
