.fader {
  position: relative;
  display: flex;
  flex-direction: column;
  text-align: center;
}

.travel {
  position: relative;
  z-index: 0;
  flex: 1;
  overflow: hidden;
  border-radius: 20px;
  outline-offset: 2px;
  background: var(--color-surface);
  cursor: ns-resize;
  touch-action: none;
}

.travel > * {
  pointer-events: none;
}

.travel:active:not([aria-disabled='true']),
.dragging {
  box-shadow: 0 0 0 3px rgba(255, 255, 255, 0.35);
}

.travel[aria-disabled='true'] {
  cursor: default;
  opacity: 0.4;
}

/* The fill clips a dark copy of the readout, so the digits stay legible as it passes them. */
.fill {
  position: absolute;
  bottom: 0;
  width: 100%;
  overflow: hidden;
  color: var(--color-recess);
}

.fill::before {
  content: '';
  display: block;
  width: 48px;
  height: 5px;
  margin: 12px auto;
  border-radius: 3px;
  background: rgba(0, 0, 0, 0.45);
}

.readout {
  position: absolute;
  bottom: 14px;
  left: 0;
  width: 100%;
  font-size: 2.125rem;
  font-weight: 700;
}

.suggestion {
  position: absolute;
  right: 6px;
  bottom: 7.5rem;
  left: 6px;
  pointer-events: none;
}

.suggestion > * {
  padding: 4px 14px;
  border-radius: 22px;
  background: var(--color-recess);
  pointer-events: auto;
}

.suggestion > * > span {
  line-height: 1.15;
  white-space: normal;
}

.label {
  margin-top: 6px;
  font-size: 1.25rem;
  line-height: 1.2;
}

.caption {
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}
