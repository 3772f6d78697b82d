.item {
  display: flex;
  align-items: center;
  width: 100%;
  min-height: 48px;
  padding: 6px 12px;
  border-radius: var(--radius);
  text-align: left;
}

.item:active:not(:disabled) {
  background: var(--line);
}

.item:disabled {
  opacity: 0.4;
}

.item[aria-current='true'] {
  background: var(--color-control);
  color: var(--color-accent);
}

.destructive {
  color: var(--color-danger-text);
}

.icon {
  margin-right: 12px;
}

.label {
  flex: 1;
  min-width: 0;
  overflow-wrap: break-word;
}

.detail {
  max-width: 55%;
  margin-left: 12px;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
  text-align: right;
  overflow-wrap: break-word;
}
