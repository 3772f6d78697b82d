/* The readout's touch target overlaps the empty top of the track's. */
.slider {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  grid-template-rows: 22px var(--touch-size);
  align-items: center;
  min-width: 0;
  font-size: 0.875rem;
}

.caption {
  color: var(--color-secondary-text);
}

.slider .value {
  position: relative;
  z-index: 1;
  padding-left: 8px;
  font-weight: 700;
  text-align: right;
  white-space: nowrap;
}

.track {
  grid-column: 1 / -1;
}
