.toolbar {
  composes: panel from global;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: var(--space-xs);
}
