.note,
.warning {
  margin-bottom: 12px;
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}

.warning {
  color: var(--color-warning);
}

.section {
  margin-bottom: 14px;
}

.section > h3 {
  margin-bottom: 6px;
}

.sources {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  gap: 6px;
}

.modes > .mode[aria-pressed='true'] {
  background: var(--color-accent);
  color: var(--color-text-on-accent);
  outline-offset: 1px;
}

.modes > .offMode[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--color-secondary-text);
}

.effect {
  font-size: 0.9375rem;
}

.effect > span {
  margin-left: 4px;
  color: var(--color-secondary-text);
  font-weight: 500;
}

.modes {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 4px;
}

.modes > button {
  padding: 0 4px;
}

.changes > li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 8px 0;
  border-top: 1px solid var(--line);
  font-size: 0.875rem;
}

.changes > li > :first-child {
  margin-right: 12px;
}

.reason {
  color: var(--color-secondary-text);
}
