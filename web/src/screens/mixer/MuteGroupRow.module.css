.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 2px;
}

.toggle {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 0 12px;
  padding: 8px 14px;
  border-radius: var(--radius);
  background: var(--color-control);
  text-align: left;
}

.toggle:active:not(:disabled) {
  filter: brightness(1.3);
}

.toggle:disabled {
  opacity: 0.4;
}

.toggle[aria-pressed='true'] {
  background: var(--color-danger);
  color: var(--color-recess);
}

.icon {
  grid-row: span 2;
}

.members {
  font-size: 0.8125rem;
}

.toggle[aria-pressed='false'] .members {
  color: var(--color-secondary-text);
}
