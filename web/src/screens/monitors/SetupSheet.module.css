.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px 24px;
}

.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.capacity,
.hint {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.capacity {
  margin: 8px 0 16px;
}

/* The sheet keeps its height as the plan changes, so that the choices stay under the finger. */
.plan {
  min-height: 28rem;
}

.mix {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 10px;
  padding: 7px 0;
  border-bottom: 1px solid var(--line);
}

.number {
  width: 1.625rem;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-recess);
  font-weight: 700;
  line-height: 1.625rem;
  text-align: center;
}

.changes {
  padding-left: 18px;
  font-size: 0.875rem;
  line-height: 1.6;
  list-style: disc;
}

.warning {
  color: var(--color-warning);
  font-size: 0.875rem;
}

.error {
  color: var(--color-danger-text);
}

@media (min-width: 600px) {
  .plan {
    min-height: 17rem;
  }

  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
