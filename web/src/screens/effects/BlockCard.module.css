.controls {
  --control-colour: var(--block-colour);

  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  align-items: start;
  gap: 4px 24px;
}

.bypassed {
  --control-colour: #74777b;
}

.hint {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}
