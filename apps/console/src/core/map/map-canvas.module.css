.map {
  position: fixed;
  inset: 0;

  & > div {
    height: 100%;
    font: inherit;
  }
  & canvas {
    outline-offset: calc(var(--size-outline) * -1);

    /*
     * Without a GPU, Chromium omits the mirror image of the canvas area that an
     * opaque panel covers. A render surface of its own prevents that.
     */
    @media (prefers-reduced-transparency) or (prefers-contrast: more) {
      will-change: filter;
    }
  }
  &[data-drawing='true'] canvas {
    cursor: crosshair;
  }
  &[data-drawing='true'] button {
    pointer-events: none;
  }
}
