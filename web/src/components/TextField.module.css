.field {
  display: grid;
  min-width: 0;
  text-align: left;
}

/* iOS zooms in on a field whose text is smaller than 16 px. */
.input {
  width: 100%;
  min-height: 48px;
  margin-top: 6px;
  padding: 0 14px;
  border: 1px solid var(--color-control);
  border-radius: var(--radius);
  background: var(--color-recess);
  font-size: 1rem;
  appearance: none;
}

.input::placeholder {
  color: var(--color-secondary-text);
}

.input:focus {
  outline-color: var(--color-accent);
}

.input[aria-invalid='true'] {
  border-color: var(--color-danger-text);
  outline-color: var(--color-danger-text);
}

.input:disabled {
  opacity: 0.4;
}

.message {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.message:not(:empty) {
  margin-top: 6px;
}

.error {
  color: var(--color-danger-text);
}
