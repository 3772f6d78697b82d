.change {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--color-secondary-text);
}

.change > strong {
  color: var(--color-accent);
}

.arrow {
  margin: 0 6px;
}
