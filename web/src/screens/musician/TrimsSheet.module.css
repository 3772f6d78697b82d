.group {
  margin-top: 16px;
}

.hint,
.label {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.row {
  display: flex;
  align-items: center;
  min-height: 56px;
  padding: 4px 0;
  border-bottom: 1px solid var(--line);
}

.name {
  display: grid;
  flex: 0 0 6.25rem;
  padding-left: 10px;
  border-left: 4px solid;
  font-size: 0.875rem;
  line-height: 1.25;
}

.trim {
  flex: 1;
}

.value {
  flex: 0 0 2.25rem;
  font-size: 0.875rem;
  font-weight: 700;
  text-align: right;
}

.pan {
  flex: 0 0 4.5rem;
  margin-left: 6px;
  --handle-size: 14px;
}

.panValue {
  position: absolute;
  right: 0;
  bottom: -2px;
  left: 0;
  color: var(--color-secondary-text);
  font-size: 0.6875rem;
  text-align: center;
}

.add {
  margin-left: auto;
}
