.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(106px, 1fr));
  gap: 6px;
}

.chip {
  display: flex;
  align-items: center;
  min-width: 0;
  min-height: 52px;
  padding: 4px 6px 4px 12px;
  border-radius: var(--radius);
  background: var(--color-control);
  box-shadow: inset 4px 0 0 var(--chip-colour, transparent);
  font-size: 0.8125rem;
  text-align: left;
}

.chip:active:not(:disabled) {
  filter: brightness(1.3);
}

.chip:disabled {
  opacity: 0.4;
}

.chip[aria-pressed='true'] {
  background: var(--chip-colour, var(--color-accent));
  color: var(--color-recess);
}

.text {
  display: grid;
  flex: 1;
  min-width: 0;
}

.detail {
  color: var(--color-secondary-text);
  font-size: 0.6875rem;
}

.chip[aria-pressed='true'] .detail {
  color: inherit;
}
