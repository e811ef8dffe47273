.sidebar {
  composes: panel from global;
  display: flex;
  flex: 1;
  flex-direction: column;
  height: var(--panel-height, auto);
  overflow-y: auto;
}

.header {
  composes: row from global;
  padding: var(--space-lg) var(--space-lg) var(--space-md);
}

.compactOnly,
.phoneOnly {
  display: none;
}

.controls {
  composes: stack from global;
  padding: 0 var(--space-lg) var(--space-sm);
}

.search {
  position: relative;
  display: flex;
  align-items: center;

  & > svg {
    position: absolute;
    left: var(--space-md);
    color: var(--color-secondaryText);
    pointer-events: none;
  }
  & > input {
    flex: 1;
    height: var(--size-control);
    padding: 0 var(--space-md) 0 var(--size-badge);
    border-radius: var(--radius-control);
    background: var(--color-fieldFill);
  }
}

.tabs {
  display: flex;

  & > button[data-variant] {
    flex: auto;
    padding: 0;
  }
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: var(--size-listRow);
  overflow-y: auto;
}

.maps {
  composes: stack from global;
  padding: var(--space-sm) var(--space-lg) var(--space-lg);

  & > h2 {
    margin-top: var(--space-md);
  }
}

.footer {
  display: flex;
  justify-content: space-between;
  padding: var(--space-xs);
  border-top: var(--border);
}

.coordinateResult {
  display: grid;
  grid-template-rows: var(--size-listRow);

  & > :last-child {
    margin: var(--space-sm) var(--space-lg);
  }
}

.shortcuts {
  composes: stack from global;
  font: var(--font-secondary);

  & kbd {
    margin-left: var(--space-xs);
    padding: var(--space-xs) var(--space-sm);
    border-radius: var(--space-sm);
    background: var(--color-fieldFill);
    font: var(--font-label);
  }
}

@media (width < 600px) or (height < 560px) {
  .header {
    gap: var(--space-xs);
    padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);

    & > h1 {
      font: var(--font-heading);
    }
  }
  .compactOnly {
    display: contents;
  }
  .controls {
    gap: var(--space-sm);
  }
  /* The controls scroll away with the sidebar, to leave room for rows. */
  .sidebar > .body {
    min-height: calc(var(--size-listRow) * 3.5);
  }
}

@media (width < 600px) {
  .phoneOnly {
    display: contents;
  }
  .sidebar[data-collapsed='true'] {
    height: auto;

    & > :not(.header) {
      display: none;
    }
  }
}
