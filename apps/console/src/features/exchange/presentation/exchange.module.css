.preview {
  --list-max-height: min(var(--size-listRow) * 4.5, 40dvh);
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
