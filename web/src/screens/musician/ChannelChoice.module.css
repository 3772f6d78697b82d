.choice,
.chips {
  display: grid;
  gap: 8px;
}

.chips {
  grid-template-columns: repeat(auto-fill, minmax(6.25rem, 1fr));
}

.chip {
  position: relative;
  display: grid;
  align-content: center;
  min-height: 52px;
  padding: 4px 6px 4px 10px;
  border-left: 5px solid var(--channel-colour);
  border-radius: var(--radius);
  background: var(--color-control);
  font-size: 0.875rem;
  text-align: left;
}

.chip:active {
  filter: brightness(1.3);
}

.label {
  color: var(--color-secondary-text);
  font-size: 0.75rem;
}

.chip[aria-pressed='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent);
  outline-offset: 1px;
}

.chip[aria-pressed='true'],
.chip[aria-pressed='true'] .label {
  color: var(--color-recess);
}

.check {
  position: absolute;
  right: 6px;
  bottom: 7px;
}
