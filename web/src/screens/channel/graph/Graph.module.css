.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.actions {
  display: flex;
  flex: none;
  align-items: center;
  padding: 8px 8px 0 2px;
}

.actions > * {
  margin-left: 6px;
}

.spacer {
  flex: 1;
}

.graph {
  position: relative;
  flex: 1;
  min-height: 170px;
  contain: strict;
  touch-action: none;
}

.layer {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Its own layer, so that a drag does not paint the grid again. */
.plot {
  position: absolute;
  will-change: transform;
}

.minorLine {
  stroke: rgba(255, 255, 255, 0.03);
}

.gridLine {
  stroke: var(--line);
}

.majorLine {
  stroke: rgba(255, 255, 255, 0.28);
}

.tick {
  fill: var(--color-secondary-text);
  font-size: 11px;
}

.curve {
  fill: none;
  stroke: var(--color-accent);
  stroke-linejoin: round;
  stroke-width: 3px;
}

.inactiveCurve {
  composes: curve;
  stroke: var(--color-secondary-text);
  stroke-dasharray: 6 6;
  stroke-width: 2px;
}

.status {
  position: absolute;
  top: 28px;
  left: 48px;
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--color-recess);
  font-size: 0.8125rem;
  font-weight: 700;
  pointer-events: none;
}

.handle {
  position: absolute;
  top: -24px;
  left: -24px;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  cursor: grab;
  touch-action: none;
  will-change: transform;
}

.handle::before,
.handle::after {
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border-radius: 50%;
  background: currentColor;
  content: '';
}

.handle::before {
  margin: -3px;
  opacity: 0;
}

.handle::after {
  margin: 7px;
}

.selected,
.handle:active {
  z-index: 1;
}

.selected::before,
.handle:active::before {
  opacity: 0.25;
}

.handle:disabled {
  opacity: 0.4;
}

.mark {
  position: relative;
  z-index: 1;
  color: var(--color-recess);
  font-size: 15px;
  font-weight: 700;
}

.hollow::after {
  border: 2px solid;
  background: var(--color-surface);
}

.hollow .mark {
  color: inherit;
}
