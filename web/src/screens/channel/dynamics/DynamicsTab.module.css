.dynamics {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 3fr) minmax(344px, 2fr);
  min-height: 0;
  gap: 8px;
}

.controls {
  display: flex;
  flex-direction: column;
  overflow-y: auto;
}

.controls > * {
  flex: none;
}

.controls > :not(:last-child) {
  margin-bottom: 8px;
}

.controls > :last-child {
  flex-grow: 1;
}

.sliders {
  display: grid;
  gap: 24px 20px;
}

.dense .sliders {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.power {
  padding-left: 8px;
  font-weight: 700;
}

.autoGain {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.level {
  position: absolute;
  z-index: 2;
  top: -7px;
  left: -7px;
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: var(--color-success);
  box-shadow: 0 0 0 2px var(--color-recess);
  pointer-events: none;
  visibility: hidden;
  will-change: transform;
}

@media (max-width: 899px) and (orientation: portrait) {
  .dynamics {
    grid-template: minmax(230px, 1fr) minmax(0, auto) / minmax(0, 1fr);
  }

  .sliders {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    row-gap: 8px;
  }
}

@media (max-width: 599px), (max-height: 559px) {
  .sliders {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    row-gap: 0;
  }
}
