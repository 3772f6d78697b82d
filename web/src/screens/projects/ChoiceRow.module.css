.row {
  border-bottom: 1px solid var(--line);
}

.header {
  display: flex;
  align-items: center;
  min-height: 52px;
}

.text {
  display: grid;
  flex: 1;
  min-width: 0;
  padding: 4px 0;
  overflow-wrap: break-word;
}

.changes {
  margin-bottom: 10px;
  padding: 6px 12px;
  border-radius: var(--radius);
  background: var(--color-recess);
  font-size: 0.8125rem;
}

.change {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 3px 0;
}

.change > :first-child {
  margin-right: 12px;
}
