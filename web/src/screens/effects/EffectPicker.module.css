.filters {
  display: grid;
  gap: 12px;
}

.filters [role='tablist'] {
  background: var(--color-recess);
}

.footer {
  display: grid;
  gap: 8px;
  min-width: 0;
}

.footer p {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}
