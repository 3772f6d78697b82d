.message {
  color: var(--color-secondary-text);
  overflow-wrap: break-word;
  white-space: pre-line;
}

.message:not(:last-child) {
  margin-bottom: 12px;
}
