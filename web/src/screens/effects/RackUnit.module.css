.item {
  min-width: 0;
}

.unit {
  display: grid;
  grid-template: auto auto / auto minmax(0, 1fr);
  align-content: center;
  column-gap: 10px;
  min-height: 68px;
  padding: 8px;
  border: 2px solid transparent;
  border-radius: var(--radius);
  background: var(--color-surface);
  color: var(--color-text);
  font-size: 0.875rem;
  text-decoration: none;
}

.unit:active {
  background: var(--color-control);
}

.unit[aria-current='true'] {
  border-color: var(--color-accent);
}

.unit strong {
  align-self: end;
}

.badge {
  display: flex;
  grid-row: span 2;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  border-radius: 8px;
  color: var(--color-recess);
  font-size: 0.8125rem;
  font-weight: 700;
}

.algorithm {
  color: var(--color-secondary-text);
  font-size: 0.75rem;
}

@media (max-width: 599px) {
  .unit {
    grid-template-columns: minmax(0, 1fr);
    row-gap: 4px;
    min-height: 0;
    padding: 4px 1px;
    font-size: 0.6875rem;
    text-align: center;
  }

  .badge {
    grid-row: auto;
    min-height: 26px;
    margin: 0 3px;
  }

  .algorithm {
    display: none;
  }
}
