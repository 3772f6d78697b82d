.banner {
  position: fixed;
  z-index: 30;
  top: max(6px, env(safe-area-inset-top));
  right: max(8px, env(safe-area-inset-right));
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 10px;
  min-width: 300px;
  min-height: var(--touch-size);
  padding: 2px 14px;
  border-radius: var(--radius);
  color: var(--color-recess);
  font-size: 0.875rem;
  line-height: 1.2;
  pointer-events: none;
}

.bridgeFull,
.reconnecting {
  background: var(--color-warning);
}

.consoleDisconnected {
  background: var(--color-danger-text);
}

.hint {
  display: block;
  font-size: 0.75rem;
}

/* The musician's buttons are on the right. */
.musician {
  right: auto;
  left: max(8px, env(safe-area-inset-left));
  min-width: 0;
  max-width: calc(100% - 156px);
  min-height: 62px;
}

@media (max-width: 599px) {
  .banner {
    left: 8px;
  }
}

/* The tabs of a landscape phone reach as far as the console's name. */
@media (min-width: 600px) and (max-height: 559px) {
  .banner:not(.musician) {
    width: 196px;
    min-width: 0;
    padding: 2px 8px;
    gap: 6px;
  }

  .banner:not(.musician) .hint {
    display: none;
  }
}
