.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: var(--touch-size);
  max-width: 100%;
  min-height: var(--touch-size);
  padding: 0 14px;
  border-radius: var(--radius);
  background: var(--color-control);
  font-size: 0.875rem;
  font-weight: 700;
}

.button:active:not(:disabled) {
  filter: brightness(1.3);
  transform: scale(0.97);
}

.button:disabled {
  opacity: 0.4;
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.label:not(:first-child) {
  margin-left: 8px;
}

.square {
  padding: 0;
}

.pill {
  min-height: 48px;
  padding: 0 24px;
  border-radius: 24px;
  font-size: 1rem;
}

.plain {
  background: none;
}

.plain:active:not(:disabled) {
  background: var(--line);
}

.primary,
.danger,
.sends {
  color: var(--color-recess);
  outline-offset: 1px;
}

.primary {
  background: var(--color-accent);
}

.danger {
  background: var(--color-danger);
}

.sends {
  background: var(--color-sends);
}
