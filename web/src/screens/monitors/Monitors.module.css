.list,
.cards {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}

.list > section {
  margin-top: 8px;
}

.hint {
  margin: 2px 0 8px;
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}

.reserved {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 8px 8px 14px;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.reserved .hint {
  margin: 0;
}

.choice {
  margin: 6px 8px 2px 0;
}

.field {
  margin: 14px 0 0;
}

@media (min-width: 700px) {
  .cards {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
