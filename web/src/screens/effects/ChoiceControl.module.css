.row.row {
  display: flex;
  align-items: center;
  align-self: center;
  justify-content: space-between;
  width: 100%;
  min-width: 0;
}

.caption {
  margin-right: 8px;
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}

.value.value {
  flex: none;
  flex-direction: row-reverse;
  max-width: 70%;
  padding: 0 6px;
}
