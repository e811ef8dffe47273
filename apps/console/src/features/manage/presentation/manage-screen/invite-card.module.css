.invite {
  composes: card stack from global;
  align-items: center;
  justify-content: center;
  text-align: center;

  & > svg {
    width: min(100%, max(200px, 42dvh));
    height: auto;
    border-radius: var(--radius-control);
  }
  &:fullscreen {
    border-radius: 0;
  }
  &:fullscreen > svg {
    flex: 0 1 auto;
    width: min(100%, 70dvh);
    min-height: 0;
  }
  &:fullscreen .code {
    font-size: min(8dvh, 10vw);
    line-height: 1;
  }
}

.code {
  composes: code from global;
}

.actions {
  composes: row wrapped from global;
  justify-content: center;

  & > strong {
    margin-inline: var(--space-sm);
  }
}

@media print {
  :root:has(.invite) {
    /* The theme sets it inline. */
    color-scheme: light !important;
    visibility: hidden;

    & body {
      background: none;
    }
  }
  .invite {
    position: fixed;
    inset: 0;
    background: none;
    visibility: visible;

    & * {
      color: CanvasText;
    }
    & > svg {
      width: 12cm;
    }
  }
  .actions {
    display: none;
  }
}
