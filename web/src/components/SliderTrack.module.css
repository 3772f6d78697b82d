.slider {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-width: 0;
  height: var(--touch-size);
  padding: 0 10px;
  border-radius: var(--radius);
  cursor: ew-resize;
  touch-action: pan-y;
}

.slider[aria-disabled='true'] {
  cursor: default;
  opacity: 0.4;
}

.travel {
  position: relative;
  flex: none;
  height: 4px;
  border-radius: 2px;
  background: var(--color-recess);
  pointer-events: none;
}

.fill {
  height: 100%;
  background: var(--slider-colour, var(--color-accent));
  transform-origin: left;
}

.handle {
  position: absolute;
  top: 50%;
  width: var(--handle-size, 20px);
  height: var(--handle-size, 20px);
  border-radius: 50%;
  background: var(--handle-colour, var(--slider-colour, var(--color-accent)));
  transform: translate(-50%, -50%);
}

.slider:active:not([aria-disabled='true']) .handle,
.dragging .handle {
  box-shadow: 0 0 0 6px rgba(255, 255, 255, 0.16);
}

.unknown .handle {
  border: 2px dashed var(--color-secondary-text);
  background: var(--color-surface);
}
