.value {
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  border-radius: var(--radius);
  font-weight: 700;
  white-space: nowrap;
}

.value:active:not(:disabled) {
  background: var(--line);
}

.value:disabled {
  opacity: 0.4;
}
