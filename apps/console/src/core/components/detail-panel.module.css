.details {
  composes: panel stack from global;
  padding: var(--space-lg);
  overflow-y: auto;

  & > * {
    flex: none;
  }
}
