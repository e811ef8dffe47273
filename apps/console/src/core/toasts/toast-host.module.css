.host {
  position: fixed;
  z-index: 4;
  inset: auto var(--space-lg) calc(var(--size-listRow) * 2);
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  max-width: var(--size-contentWidth);
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-panel);
  background: var(--color-card);
  box-shadow: var(--shadow);
  pointer-events: auto;
}
