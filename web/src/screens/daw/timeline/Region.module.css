.header {
  display: flex;
  align-items: center;
  min-width: 0;
  padding: 0 22px 0 16px;
  color: var(--color-secondary-text);
  text-align: left;
}

.header:active:not(:disabled) {
  background: var(--line);
}

.header:disabled > :last-child {
  opacity: 0.3;
}

.headerText {
  flex: 1;
  min-width: 0;
  overflow: hidden;
  line-height: 1.25;
  white-space: nowrap;
}

.headerText > strong {
  display: block;
  color: var(--color-text);
  font-size: 0.8125rem;
}

.times {
  font-size: 0.75rem;
}

.lane {
  position: relative;
}

.region {
  position: absolute;
  top: 0;
  height: 100%;
  color: var(--color-secondary-text);
  pointer-events: auto;
}

.loop {
  --region-colour: var(--color-sends);
}

.punch {
  --region-colour: var(--color-danger);
}

.region::before {
  content: '';
  position: absolute;
  top: 7px;
  right: 0;
  bottom: 7px;
  left: 0;
  border: 1px dashed var(--region-colour);
  border-radius: 6px;
  background: var(--color-surface);
}

.on {
  color: var(--color-recess);
}

.on::before {
  border-style: solid;
  background: var(--region-colour);
}

.move,
.start,
.end {
  position: absolute;
  top: 0;
  height: 100%;
  touch-action: pan-y;
}

.move {
  width: 100%;
  cursor: grab;
}

/* Most of an end's target lies outside the region, so that a short region can still be moved. */
.start,
.end {
  width: var(--touch-size);
  cursor: ew-resize;
}

.start {
  left: -32px;
}

.end {
  right: -32px;
}

.start::after,
.end::after {
  content: '';
  position: absolute;
  top: 15px;
  bottom: 15px;
  width: 3px;
  border-radius: 2px;
  background: currentColor;
}

.start::after {
  right: 4px;
}

.end::after {
  left: 4px;
}

.region:active::before {
  filter: brightness(1.2);
}

.region > [aria-disabled='true'] {
  cursor: default;
}

.region > [aria-disabled='true']::after {
  display: none;
}
