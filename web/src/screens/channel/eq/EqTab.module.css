.eq {
  display: grid;
  flex: 1 0 auto;
  grid-template: 1fr auto / minmax(0, 1fr);
  gap: 8px;
}

.bands {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 8px;
}

/*
 * The height of three sliders, so that the graph stays still when the band changes.
 * Containment confines the layout of a drag to this box only if it is not itself a grid item.
 */
.band {
  height: 258px;
  padding: 4px 12px 0;
  contain: strict;
  border: 2px solid transparent;
  border-radius: var(--radius);
  background: var(--color-surface);
  will-change: transform;
}

.selected {
  border-color: var(--band-colour);
}

.bandHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--touch-size);
  margin-bottom: 8px;
}

.bandName {
  font-size: 0.875rem;
}

.bandName::before {
  display: inline-block;
  width: 9px;
  height: 9px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--band-colour);
  content: '';
}

.bandType {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

/* The transparent border insets the button and keeps its full touch target. */
.bandHeader .filterType {
  margin-right: -4px;
  padding: 0 10px;
  border: 4px solid transparent;
  border-radius: 12px;
  background-clip: padding-box;
  font-size: 0.8125rem;
}

.positionEq {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
}

.explanation {
  grid-column: 1 / -1;
  padding: 0 0 8px 14px;
}

/* The filter takes a row of its own, above the four bands. */
@media (min-width: 760px) and (max-width: 999px) and (min-height: 560px) {
  .bands {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  .bands > :first-child {
    grid-column: 1 / -1;
  }

  .bands > :first-child > .band {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    align-items: center;
    height: 86px;
    padding-top: 10px;
    column-gap: 32px;
  }
}

@media (min-width: 760px) and (max-width: 1099px) and (min-height: 560px) {
  .bandType {
    display: none;
  }
}

@media (max-width: 759px) {
  .positionEq {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 759px), (max-height: 559px) {
  .eq {
    gap: 6px;
  }

  .bands {
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 6px;
  }
}

@media (min-width: 600px) and (max-height: 559px) {
  .eq {
    grid-template: 1fr / minmax(0, 1fr) 256px;
  }
}
