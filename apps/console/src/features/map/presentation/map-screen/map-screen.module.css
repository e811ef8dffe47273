.screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  pointer-events: none;
}

.content {
  position: relative;
  flex: 1;
}

.panels {
  position: absolute;
  inset: var(--space-lg);
  display: grid;
  grid-template:
    'sidebar tools details' auto
    'sidebar free details' minmax(0, 1fr)
    'sidebar legend legend' auto
    'sidebar bar bar' auto
    / 360px 1fr var(--size-drawerWidth);
  gap: var(--space-sm) var(--space-lg);

  @media (width < 1300px) {
    grid-template-areas: 'sidebar tools tools' 'sidebar free details' 'sidebar legend legend' 'sidebar bar bar';
    grid-template-columns: var(--size-drawerWidth) 1fr 300px;
  }
  @media (width < 960px) {
    inset: var(--space-sm);
    grid-template:
      'tools tools' auto
      'free free' minmax(0, 1fr)
      'legend legend' auto
      'bar bar' auto
      'sidebar details' 42dvh
      / 1fr 1fr;
    column-gap: var(--space-sm);
  }
}

.tools {
  display: flex;
  grid-area: tools;
  justify-content: center;
}

.notices {
  display: grid;
  grid-area: free;
  gap: var(--space-sm);
  place-content: start center;
  justify-items: center;
}

.details {
  display: flex;
  flex-direction: column;
  grid-area: details;
  gap: var(--space-sm);
  min-height: 0;
}

.freeArea {
  display: grid;
  grid-area: free;
  place-content: center;
  color: var(--color-mapLine);
  visibility: hidden;

  /* The crosshair stands in for the pointer while the keyboard moves the map. */
  main:has(canvas:focus-visible) & {
    visibility: visible;
  }
  @media (hover: none) {
    visibility: visible;
  }
}

.legend {
  display: flex;
  grid-area: legend;
  align-items: end;
  gap: var(--space-sm);
}

.cameraButtons {
  composes: panel from global;
  display: flex;
  flex: none;
}

.scale {
  composes: panel from global;
  flex: none;
  padding: var(--size-outline) var(--space-md) var(--space-sm);
  font: var(--font-label);

  & > div {
    height: var(--space-xs);
    border: var(--size-outline) solid;
    border-top: 0;
  }
}

.bar {
  composes: panel row from global;
  grid-area: bar;
  padding: var(--space-xs);
}

.readout {
  flex: none;
  min-width: 19ch;
  height: var(--size-control);
  padding: 0 var(--space-md);
  border-left: var(--border);
  font: var(--font-heading);
  font-variant-numeric: tabular-nums;
}
