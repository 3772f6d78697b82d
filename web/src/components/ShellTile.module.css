.tile {
  position: relative;
  display: block;
  width: 68px;
  height: var(--tile-height, 44px);
  border-radius: var(--radius);
  background: var(--color-control);
  line-height: 1.2;
}

.tile:active:not(:disabled) {
  filter: brightness(1.3);
}

.tile:disabled {
  opacity: 0.4;
}

.primary {
  background: var(--color-accent);
  color: var(--color-recess);
}

.danger {
  background: var(--color-danger);
  color: var(--color-recess);
}

.caption {
  display: block;
  margin-top: 1px;
  overflow: hidden;
  font-size: 10px;
  font-weight: 700;
  white-space: nowrap;
}
