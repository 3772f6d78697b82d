.display {
  display: flex;
  align-items: center;
  height: 60px;
  padding: 0 16px 0 8px;
  border-radius: var(--radius);
  background: var(--color-recess);
  white-space: nowrap;
}

.display .sign {
  font-size: 1.125rem;
}

.current {
  flex: 1;
  margin-left: 10px;
  overflow: hidden;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.entry {
  padding-right: 3px;
  border-right: 2px solid var(--color-accent);
  font-size: 1.875rem;
  font-weight: 700;
  line-height: 1.1;
  min-height: 1.1em;
}

.message {
  margin: 8px 0 10px;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.error {
  color: var(--color-danger-text);
}
