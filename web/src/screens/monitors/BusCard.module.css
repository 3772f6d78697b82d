.card {
  display: grid;
  grid-template: auto 1fr auto auto / minmax(0, 1fr) auto;
  row-gap: 6px;
  padding: 10px 14px 14px;
  border-top: 4px solid var(--bus-colour);
  border-radius: var(--radius);
  background: var(--color-surface);
}

.card > * {
  grid-column: 1;
}

.card .meters {
  position: relative;
  display: grid;
  grid-area: 1 / 2 / 5;
  grid-auto-columns: 8px;
  grid-auto-flow: column;
  grid-template-rows: minmax(0, 1fr);
  gap: 2px;
  height: 0;
  min-height: 100%;
  margin-left: 14px;
}

.row {
  display: flex;
  align-items: center;
}

.text {
  flex: 1;
  min-width: 0;
  margin-right: 8px;
}

.title {
  font-size: 1rem;
}

.secondary,
.warning {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.warning {
  color: var(--color-warning);
}

.listener {
  margin: 2px 0 4px;
  padding: 8px 8px 8px 12px;
  border-radius: var(--radius);
  background: var(--color-background);
}

.musician {
  font-size: 1.125rem;
  font-weight: 700;
}

.presence {
  margin-right: 12px;
  color: var(--color-secondary-text);
}

.online {
  color: var(--color-success);
}

.level {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
}

.actions {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto auto auto;
  gap: 8px;
}
