.preview {
  --list-max-height: calc(var(--size-listRow) * 4.5);
}

.dropOverlay {
  position: fixed;
  z-index: 3;
  inset: 0;
  display: grid;
  place-content: center;
  background: var(--color-scrim);
  pointer-events: none;
}
