.state {
  display: grid;
  flex: 1 0 auto;
  align-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 100%;
  padding: 24px;
  text-align: center;
}

.badge {
  display: flex;
  margin-bottom: 8px;
  padding: 18px;
  border-radius: 50%;
  background: var(--color-control);
  color: var(--color-accent);
}

.title {
  font-size: 1.25rem;
}

.message {
  max-width: 26rem;
  color: var(--color-secondary-text);
}

.actions {
  display: grid;
  gap: 8px;
  margin-top: 12px;
}
