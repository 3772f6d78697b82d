.state {
  display: grid;
  flex: 1;
  align-content: center;
  justify-items: center;
  gap: 12px;
  height: 100%;
  padding: 24px;
  animation: appear 0.2s 0.3s backwards;
  color: var(--color-secondary-text);
}

.spinner {
  width: 32px;
  height: 32px;
  border: 3px solid var(--color-control);
  border-top-color: var(--color-accent);
  border-radius: 50%;
  animation: spin 0.9s linear infinite;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
