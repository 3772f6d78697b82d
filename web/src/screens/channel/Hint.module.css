.hint {
  margin: 8px 0;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.hint:last-child {
  margin-bottom: 0;
}
