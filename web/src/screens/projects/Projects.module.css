.columns {
  display: flex;
  flex: 1;
  min-height: 0;
}

.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow-y: auto;
}

.column[hidden] {
  display: none;
}

.side {
  flex: none;
  width: 340px;
  margin-left: 8px;
}

.column > * {
  flex-shrink: 0;
}

.column > :not(:first-child) {
  margin-top: 8px;
}

/* The classes below are shared by the screen's cards and sheets. */

.filling {
  display: flex;
  flex-direction: column;
  flex-grow: 1;
}

.list {
  margin: 0 -10px -8px;
}

.hint {
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  margin: 4px -8px 0 0;
}

.buttons > * {
  margin: 6px 8px 0 0;
}

.paragraph {
  margin-top: 8px;
  font-size: 0.875rem;
}
