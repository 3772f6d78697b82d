.choice {
  display: flex;
  align-items: center;
  min-height: 60px;
  margin-bottom: 10px;
  padding: 8px 8px 8px 14px;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.icon {
  color: var(--color-accent);
}

.text {
  display: grid;
  flex: 1;
  margin: 0 8px 0 12px;
}

.output {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}
