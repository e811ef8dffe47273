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
  /* A tablet or a phone, upright */
  @media (width < 960px) {
    --panel-height: 42dvh;
    inset: var(--space-sm);
    grid-template:
      'tools tools' auto
      'free free' minmax(0, 1fr)
      'legend legend' auto
      'bar bar' auto
      'sidebar details' auto
      / 1fr 1fr;
    column-gap: var(--space-sm);

    &:has(.details:empty) .sidebar {
      grid-column-end: details;
    }
  }
  /* A phone on its side, or a zoomed laptop */
  @media (width >= 600px) and (height < 560px) {
    --panel-height: auto;
    inset: var(--space-sm);
    grid-template:
      'sidebar tools' auto
      'sidebar free' minmax(0, 1fr)
      'sidebar legend' auto
      'sidebar bar' auto
      / 290px [details-end] 1fr;
    gap: var(--space-xs) var(--space-sm);
  }
}

.sidebar {
  display: flex;
  grid-area: sidebar;
  min-height: 0;
}

.tools {
  display: flex;
  grid-area: tools;
  container-type: inline-size;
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
  min-height: 0;

  &:not(:empty) {
    height: var(--panel-height, auto);
  }
}

/* There is room for one panel, so the details replace the sidebar. */
@media (width < 600px) or (height < 560px) {
  .sidebar,
  .details {
    grid-area: sidebar / sidebar / sidebar / details;
  }
  .details:not(:empty) ~ .sidebar {
    visibility: hidden;
  }
}

.freeArea {
  display: grid;
  grid-area: free;
  place-content: center;
  color: var(--color-mapLine);
  visibility: hidden;

  /* The crosshair replaces the pointer while the keyboard moves the map. */
  main:has(canvas:focus-visible) & {
    visibility: visible;
  }
  @media screen and (hover: none) {
    visibility: visible;
  }
}

.legend {
  display: flex;
  flex-wrap: wrap;
  grid-area: legend;
  align-items: end;
  gap: var(--space-xs) var(--space-sm);
  container-type: inline-size;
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
  container-type: inline-size;
}

.readout {
  flex: none;
  min-width: 19ch;
  height: var(--size-control);
  padding: 0 var(--space-md);
  border-left: var(--border);
  font: var(--font-heading);
  font-variant-numeric: tabular-nums;

  @container (width < 560px) {
    padding: 0 var(--space-sm);
    font: var(--font-secondaryStrong);
    font-variant-numeric: tabular-nums;

    [data-live='false'] + & {
      display: none;
    }
  }
}
