.map {
  position: fixed;
  inset: 0;

  & > div {
    height: 100%;
    font: inherit;
  }
  & canvas {
    outline-offset: calc(var(--size-outline) * -1);
  }
  &[data-drawing='true'] canvas {
    cursor: crosshair;
  }
  &[data-drawing='true'] button {
    pointer-events: none;
  }
}
