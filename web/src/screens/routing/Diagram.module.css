.scroller {
  flex: 1;
  min-height: 0;
  overflow: auto;
  border-radius: var(--radius);
  background: var(--color-surface);
  scroll-padding: 30px 12px 4px;
}

.canvas {
  position: relative;
  margin: 0 auto;
}

.header {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--color-surface);
}

.header > span {
  position: absolute;
  bottom: 2px;
}

.wires {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

.wire {
  fill: none;
  stroke-width: 1.5;
  stroke-linejoin: round;
}

.mix {
  stroke: var(--color-secondary-text);
  stroke-width: 1;
}

.insert {
  stroke-dasharray: 4 3;
}

/* A layer fades as a whole, so that wires which share a trunk do not add up. */
.strong {
  opacity: 0.8;
}

.weak {
  opacity: 0.45;
}

.faint {
  opacity: 0.2;
}

.traced > .wire {
  stroke: var(--color-accent);
  stroke-width: 1.75;
}

.traced > .send {
  stroke: var(--color-sends);
}

.arrow {
  fill: var(--color-accent);
}

.node {
  position: absolute;
  padding: 0 1px 0 7px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: linear-gradient(var(--node-colour), var(--node-colour)) left / 3px
    24px no-repeat var(--color-control);
  font-size: 12px;
  line-height: 1.3;
  text-align: left;
}

.node > :global(.truncate) {
  display: block;
}

.node > span:global(.truncate) {
  color: var(--color-secondary-text);
  font-size: 11px;
}

.node:active {
  filter: brightness(1.3);
}

.node:focus {
  outline-offset: 1px;
}

.offPath {
  background: var(--color-background);
  color: var(--color-secondary-text);
}

.offered {
  border: 1px dashed var(--color-secondary-text);
  color: var(--color-text);
}

.onPath {
  border-color: var(--color-accent);
}

.selected {
  background: var(--color-accent);
}

.selected,
.selected > span:global(.truncate) {
  color: var(--color-text-on-accent);
}

.plus {
  position: absolute;
  top: -4px;
  right: -2px;
  border-radius: 50%;
  background: var(--color-text);
  color: var(--color-recess);
}
