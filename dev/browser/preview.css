.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  background: #dde3de;
}

.preview-phone {
  display: flex;
  width: 390px;
  height: min(844px, 100% - 44px);
  overflow: hidden;
  border: 6px solid #111a16;
  border-radius: 32px;
}

.control-panel {
  box-sizing: border-box;
  width: 320px;
  max-height: 96%;
  overflow-y: auto;
  padding: 16px;
  border-radius: 18px;
  background: #fff;
  color: #111a16;
  font:
    14px Inter_400Regular,
    sans-serif;
}

.control-panel summary {
  cursor: pointer;
  font-family: Inter_600SemiBold, sans-serif;
}

.control-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 14px 0 0;
  padding: 6px 0 0;
  border: 0;
}

.control-panel legend {
  padding: 0;
  color: #56635c;
  font-size: 12px;
  text-transform: uppercase;
}

.control-panel button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #eef0ee;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.control-panel button[aria-pressed='true'] {
  background: #0e5a47;
  color: #fff;
}

/* In a portrait window the app fills the page and the panel becomes a tab. */
@media (orientation: portrait) {
  .preview-phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .control-panel {
    position: fixed;
    left: 0;
    box-shadow: 0 4px 16px #111a1640;
  }

  .control-panel:not([open]) {
    padding: 8px 0;
    border-radius: 0 8px 8px 0;
    font-size: 10px;
    writing-mode: vertical-rl;
  }
}
