.row {
  position: relative;
  overflow: hidden;
}

.row + .row {
  border-top: 1px solid var(--line);
}

.content {
  display: flex;
  align-items: center;
  border-radius: var(--radius);
  touch-action: pan-y;
}

.selected {
  background: var(--color-control);
}

.selected strong {
  color: var(--color-accent);
}

.body {
  display: flex;
  flex: 1;
  align-items: center;
  min-width: 0;
  min-height: 56px;
  padding: 8px 12px;
  border-radius: var(--radius);
  text-align: left;
  touch-action: pan-y;
}

button.body:active:not(:disabled) {
  background: var(--line);
}

.body:disabled {
  opacity: 0.4;
}

.leading {
  display: flex;
  flex: none;
  margin-right: 12px;
  color: var(--color-secondary-text);
}

.text {
  display: grid;
  flex: 1;
  min-width: 0;
}

.subtitle {
  min-width: 0;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
  overflow-wrap: break-word;
}

.deleteHint {
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: var(--color-danger);
  color: var(--color-recess);
}
