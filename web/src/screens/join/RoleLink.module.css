.link {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border-radius: var(--radius);
  background: var(--color-surface);
  color: var(--color-secondary-text);
}

.link:active {
  background: var(--color-control);
}

.badge {
  display: flex;
  padding: 14px;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-text-on-accent);
}

.musician {
  background: var(--color-sends);
}

.title {
  display: block;
  color: var(--color-text);
  font-size: 1.25rem;
}
