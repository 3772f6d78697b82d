.groups {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 6px 16px;
}

.hint {
  margin-top: 12px;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}
