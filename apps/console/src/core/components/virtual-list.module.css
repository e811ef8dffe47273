.viewport {
  max-height: var(--list-max-height, 100dvh);
  overflow-y: auto;
  outline-offset: calc(var(--size-outline) * -1);

  & > ul {
    position: relative;
  }
  & li {
    position: absolute;
    width: 100%;
    height: var(--size-listRow);
  }
  & li + li {
    border-top: var(--border);
  }
}
