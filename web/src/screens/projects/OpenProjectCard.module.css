.summary {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: 10px 14px;
  align-items: center;
}

.badge {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 56px;
  height: 56px;
  border-radius: var(--radius);
  background: var(--color-recess);
  color: var(--color-accent);
}

.name {
  font-size: 1.25rem;
  overflow-wrap: break-word;
}

.state {
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--color-recess);
  font-size: 0.8125rem;
  font-weight: 700;
}

.following {
  color: var(--color-success);
}

.waiting {
  color: var(--color-secondary-text);
}

.paused {
  color: var(--color-warning);
}

.saveFailed {
  color: var(--color-danger-text);
}

.decision {
  margin-top: 14px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
}

@media (max-width: 599px) {
  .summary {
    grid-template-columns: minmax(0, 1fr);
  }

  .badge {
    display: none;
  }

  .state {
    justify-self: start;
  }
}
