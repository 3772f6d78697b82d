.button {
  width: 100%;
  height: var(--touch-size);
  padding: 0 2px;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--color-control);
  color: #c9cbce;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.05em;
  line-height: 1.15;
  text-overflow: ellipsis;
  text-transform: uppercase;
}

.button:active:not(:disabled) {
  filter: brightness(1.3);
}

.button:disabled {
  opacity: 0.4;
}

.outlined {
  border: 1px solid var(--color-control);
  background: none;
}

.solo {
  background: var(--color-accent);
  color: var(--color-recess);
}

.mute {
  background: var(--color-danger);
  color: var(--color-recess);
}

.groupMute {
  background: #8e2a23;
  color: var(--color-text);
}

.send {
  background: var(--color-sends);
  color: var(--color-recess);
}

.solo:focus {
  outline-color: var(--color-recess);
  outline-offset: -4px;
}

@media (max-width: 999px), (max-height: 559px) {
  .button {
    font-size: 11px;
    letter-spacing: 0;
  }
}
