.bar {
  display: grid;
  flex: none;
  grid-template-areas: 'heading lists actions';
  grid-template-columns: 170px minmax(0, 1fr) auto;
  align-items: center;
  height: 94px;
  margin-top: 4px;
  padding: 0 8px 0 16px;
  border-radius: var(--radius);
  background: var(--color-surface);
  column-gap: 12px;
}

.bar h2 {
  font-size: 1.0625rem;
}

.heading {
  grid-area: heading;
}

.hint,
.limit {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.limit {
  color: var(--color-warning);
}

.lists {
  display: grid;
  grid-area: lists;
  grid-template-columns: minmax(0, 1fr);
}

.connections {
  display: grid;
  grid-template-columns: 44px minmax(0, 1fr);
  align-items: center;
}

.connections > ul {
  display: flex;
  align-items: center;
  height: var(--touch-size);
  overflow: auto hidden;
  scrollbar-width: thin;
}

/* The padding-box background draws a 38 px chip around 44 px touch targets. */
.connection {
  display: flex;
  flex: none;
  align-items: center;
  height: var(--touch-size);
  margin-right: 6px;
  border: solid transparent;
  border-width: 3px 0;
  border-radius: 10px / 13px;
  background: var(--color-control) padding-box;
}

.connection svg {
  width: 18px;
  color: var(--color-secondary-text);
}

.target {
  height: var(--touch-size);
  padding: 0 12px;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.target:not(:last-child) {
  padding-right: 0;
}

.target:active {
  color: var(--color-accent);
}

.target::before {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--node-colour);
  content: '';
}

.actions {
  display: grid;
  grid-area: actions;
  grid-auto-flow: column;
  gap: 6px;
}

.guide {
  grid-template-areas: none;
  grid-template-columns: minmax(0, 1fr) auto;
  padding-right: 16px;
  overflow-y: auto;
}

.legend {
  display: grid;
  grid-auto-flow: column;
  justify-content: start;
  gap: 16px;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.legend > li::before {
  display: inline-block;
  width: 22px;
  margin-right: 6px;
  content: '';
  vertical-align: middle;
}

.patch::before {
  border-top: 2px solid var(--color-accent);
}

.send::before {
  border-top: 2px solid var(--color-sends);
}

.insert::before {
  border-top: 2px dashed var(--color-accent);
}

@media (max-width: 599px), (max-width: 899px) and (orientation: portrait) {
  .bar {
    grid-template-areas: 'heading actions' 'lists lists';
    grid-template-columns: minmax(0, 1fr) auto;
    height: 152px;
    padding: 6px 4px 4px 12px;
    column-gap: 6px;
  }

  .guide {
    grid-template-areas: none;
    grid-template-columns: minmax(0, 1fr);
    padding-right: 12px;
  }
}

@media (min-width: 600px) and (max-height: 559px) {
  .bar {
    height: 56px;
  }

  .lists {
    grid-auto-columns: max-content;
    grid-auto-flow: column;
    grid-template-columns: none;
    overflow: auto hidden;
    column-gap: 10px;
    scrollbar-width: thin;
  }

  .connections {
    grid-template-columns: auto max-content;
    column-gap: 6px;
  }

  .guide h2 {
    font-size: 0.875rem;
  }

  .guide .hint {
    display: none;
  }
}
