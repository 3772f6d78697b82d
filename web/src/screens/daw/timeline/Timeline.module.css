.timeline {
  --header-width: 226px;
  --ruler-height: 68px;
  display: flex;
  flex-direction: column;
  min-height: 0;
  padding: 4px 14px 10px;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.area {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.top,
.scroller {
  display: grid;
  grid-template-columns: var(--header-width) minmax(0, 1fr);
}

.top {
  flex: none;
  height: var(--ruler-height);
}

.zoom {
  display: flex;
  align-items: center;
  color: var(--color-secondary-text);
}

.ruler {
  position: relative;
  overflow: hidden;
  overflow: clip;
  cursor: pointer;
  touch-action: none;
}

.scroller {
  flex: 1;
  grid-template-rows: minmax(min-content, 1fr);
  min-height: 0;
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-color: var(--color-control) transparent;
  scrollbar-width: thin;
}

.headers,
.lanes {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 3px;
}

.lanes {
  position: relative;
  overflow-x: hidden;
  overflow-x: clip;
  touch-action: pan-y;
}

.lane {
  position: relative;
  border-radius: 0 8px 8px 0;
  background: var(--color-background);
}

.lane::before {
  content: '';
  position: absolute;
  top: 5px;
  right: 5px;
  bottom: 5px;
  left: 0;
  border-radius: 6px;
  background: currentColor;
  opacity: 0.08;
}

.punchBlock {
  position: absolute;
  top: 5px;
  bottom: 5px;
  display: flex;
  align-items: center;
  overflow: hidden;
  border-radius: 6px;
  background: #8a3a3a;
  color: var(--color-text);
  font-size: 0.75rem;
  font-weight: 700;
}

.punchBlock > span {
  margin-left: 10px;
}

.loopWash {
  position: absolute;
  top: 37px;
  bottom: 0;
  background: var(--color-sends);
  opacity: 0.16;
}

.layer {
  position: absolute;
  top: 0;
  left: 0;
  height: 100%;
  pointer-events: none;
  will-change: transform;
}

.raised {
  z-index: 1;
}

.canvas {
  display: block;
  width: 100%;
  height: 100%;
}

.playheadArea {
  position: absolute;
  z-index: 2;
  top: calc(var(--ruler-height) - 24px);
  right: 0;
  bottom: 0;
  left: var(--header-width);
  overflow: hidden;
  pointer-events: none;
}

.playhead {
  width: 2px;
  height: 100%;
  margin-left: -1px;
  background: currentColor;
  color: var(--color-accent);
  will-change: transform;
}

.playhead[data-state='recording'] {
  color: var(--color-danger-text);
}

.playhead::before {
  content: '';
  position: absolute;
  left: -8px;
  border: 9px solid transparent;
  border-top: 12px solid;
}

.noTracks {
  padding: 12px 16px 0 4px;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.notice {
  flex: none;
  margin-top: 6px;
}

@media (max-width: 599px), (max-height: 559px) {
  .timeline {
    --header-width: 186px;
    --ruler-height: 64px;
    padding: 0 6px 6px;
  }
}
