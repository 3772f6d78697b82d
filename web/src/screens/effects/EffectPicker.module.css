.filters {
  display: grid;
  gap: 12px;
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

/* Side by side, so that a landscape phone has room for the list. */
@media (min-width: 600px) and (max-height: 559px) {
  .filters,
  .footer {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .filters {
    align-items: end;
  }

  .footer {
    align-items: center;
  }
}
