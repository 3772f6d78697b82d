.switch {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  border-radius: var(--radius);
  text-align: left;
}

.switch:disabled {
  opacity: 0.4;
}

.text {
  flex: 1;
  min-width: 0;
  margin-right: 10px;
}

.track {
  flex: none;
  width: 38px;
  height: 22px;
  padding: 4px;
  border-radius: 11px;
  background: var(--color-recess);
  transition: background 0.12s;
}

.track::after {
  display: block;
  width: 14px;
  height: 14px;
  border-radius: 7px;
  background: var(--color-secondary-text);
  content: '';
  transition: transform 0.12s;
}

.switch:active:not(:disabled) .track {
  box-shadow: 0 0 0 5px var(--line);
}

.switch[aria-checked='true'] .track {
  background: var(--color-accent);
}

.switch[aria-checked='true'] .track::after {
  background: var(--color-text-on-accent);
  transform: translateX(16px);
}
