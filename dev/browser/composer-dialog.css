.composer-dialog {
  width: 340px;
  padding: 20px;
  border: 0;
  border-radius: 18px;
  font:
    14px Inter_400Regular,
    sans-serif;
}

.composer-dialog::backdrop {
  background: #111a1680;
}

.composer-dialog h2 {
  margin: 0 0 12px;
  font:
    17px Inter_600SemiBold,
    sans-serif;
}

.composer-dialog pre {
  max-height: 50vh;
  overflow-y: auto;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.composer-dialog button {
  margin: 12px 8px 0 0;
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  font: inherit;
  cursor: pointer;
}
