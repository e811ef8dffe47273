.banners {
  flex: none;
  max-height: 25dvh;
  overflow-y: auto;
  pointer-events: auto;
}

.banner {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) var(--space-lg) var(--space-sm) var(--space-xl);
  background: var(--color-danger);
  color: var(--color-onAccent);

  & + & {
    border-top: var(--size-divider) solid;
  }
  & > div > p {
    font: var(--font-secondary);
  }
  & > button[data-variant] {
    background: var(--color-onAccent);
    color: var(--color-danger);
    outline-color: var(--color-onAccent);
  }
}
