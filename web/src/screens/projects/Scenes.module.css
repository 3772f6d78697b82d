.actions {
  display: flex;
  margin-bottom: 8px;
}

.actions > button {
  flex-shrink: 1;
}

.actions > :not(:last-child) {
  margin-right: 6px;
}

.actions > :last-child {
  margin-left: auto;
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

@media (max-width: 389px) {
  .actions > button {
    padding: 0 6px;
    font-size: 0.8125rem;
  }
}
