.button {
  width: 100%;
  height: var(--touch-size);
  padding: 0 2px;
  overflow: hidden;
  border-radius: var(--radius);
  background-color: var(--color-control);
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
  background: none;
  box-shadow: inset 0 0 0 1px var(--color-control);
  font-size: 11px;
  letter-spacing: 0.02em;
}

.solo {
  background-color: var(--color-accent);
  color: var(--color-recess);
}

.mute {
  background-color: var(--color-danger);
  color: var(--color-recess);
}

.groupMute {
  background-color: #8e2a23;
  color: var(--color-text);
}

.send {
  background-color: var(--color-sends);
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
