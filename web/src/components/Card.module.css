.card {
  --tabs-background: var(--color-recess);
  min-width: 0;
  padding: 14px;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--touch-size);
  margin: -8px 0 4px;
}

.title {
  margin-right: 8px;
  font-size: 0.9375rem;
}
