.navigation {
  --tile-height: 54px;
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  padding: 6px 4px max(12px, env(safe-area-inset-bottom))
    max(4px, env(safe-area-inset-left));
  background: rgba(0, 0, 0, 0.25);
}

.logo {
  display: flex;
  margin-bottom: 6px;
  padding: 3px;
  border-radius: var(--radius);
}

.links {
  display: grid;
  flex: 1;
  grid-auto-rows: 58px;
  gap: 6px;
  width: 68px;
  min-height: 0;
  overflow-y: auto;
}

.link {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 2px;
  border-radius: var(--radius);
  color: var(--color-secondary-text);
  font-size: 11px;
}

.link:active {
  background: var(--color-control);
}

.link[aria-current] {
  background: var(--color-surface);
  color: var(--color-accent);
  font-weight: 700;
}

@media (max-width: 599px), (max-height: 559px) {
  .navigation {
    --tile-height: var(--touch-size);
    padding-bottom: max(4px, env(safe-area-inset-bottom));
  }

  .logo {
    display: none;
  }

  .links {
    grid-auto-rows: var(--touch-size);
    gap: 0;
  }

  .link {
    gap: 0;
  }
}

@media (max-width: 599px) {
  .navigation {
    padding-top: 4px;
  }

  .links {
    flex: none;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    width: 100%;
  }
}
