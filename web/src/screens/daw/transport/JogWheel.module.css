.wheel {
  grid-area: jog;
  justify-self: end;
  width: var(--jog-size);
  height: var(--jog-size);
  border-radius: 50%;
  cursor: grab;
  touch-action: none;
}

.wheel[aria-disabled='true'] {
  opacity: 0.45;
  cursor: default;
}

.wheel > svg {
  display: block;
}

.base {
  fill: var(--color-background);
}

.ticks {
  fill: none;
  stroke: #5d6165;
  stroke-dasharray: 0.6 3.4;
  stroke-width: 3;
}

.dial {
  fill: #3d3f43;
}

.dimple {
  fill: var(--color-surface);
}

.wheel[aria-disabled='false']:active .dimple {
  fill: var(--color-accent);
}
