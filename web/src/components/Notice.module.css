.notice {
  display: flex;
  align-items: center;
  min-height: 52px;
  padding: 3px 3px 3px 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--color-recess);
  box-shadow: 0 6px 24px rgba(0, 0, 0, 0.5);
  font-size: 0.875rem;
  line-height: 1.25;
  pointer-events: auto;
}

.notice button {
  margin-left: 4px;
}

.icon {
  margin-right: 10px;
  color: var(--color-accent);
}

.error {
  color: var(--color-danger-text);
}

.warning {
  color: var(--color-warning);
}

.text {
  flex: 1;
  min-width: 0;
  padding: 4px 10px 4px 0;
  overflow-wrap: break-word;
}
