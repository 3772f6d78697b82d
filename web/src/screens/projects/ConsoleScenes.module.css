.grid {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 6px;
  margin-top: 12px;
}

.tile {
  display: grid;
  align-content: space-between;
  min-height: 64px;
  padding: 8px 10px;
  border-radius: var(--radius);
  background: var(--color-recess);
  color: var(--color-secondary-text);
  text-align: left;
}

.tile:active {
  filter: brightness(1.4);
}

.labelled {
  background: var(--color-control);
  color: var(--color-text);
}

.number {
  font-size: 1.125rem;
}

.labelled .number {
  color: var(--color-accent);
}

.label {
  font-size: 0.8125rem;
}

.steps {
  margin: 12px 0 12px 20px;
}

.steps li {
  margin-top: 8px;
  padding-left: 4px;
}

.steps li::marker {
  color: var(--color-accent);
  font-weight: 700;
}

@media (max-width: 599px) {
  .grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
}
