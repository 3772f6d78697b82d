.actions {
  display: flex;
  flex-wrap: wrap;
  margin-right: -8px;
}

.actions > * {
  margin: 0 8px 8px 0;
}

.more {
  margin-top: 12px;
}

.number {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 36px;
  height: 36px;
  padding: 0 6px;
  border-radius: 8px;
  background: var(--color-recess);
  font-weight: 700;
}
