.tabs {
  display: flex;
  flex: none;
  max-width: 100%;
  overflow-x: auto;
  border-radius: var(--radius);
  background: var(--tabs-background, var(--color-surface));
  scrollbar-width: none;
}

.tabs::-webkit-scrollbar {
  display: none;
}

/* The transparent border insets the highlight and keeps the full touch target. */
.tab {
  flex: 1 0 auto;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  padding: 0 13px;
  border: 3px solid transparent;
  border-radius: var(--radius);
  background-clip: padding-box;
  color: var(--color-secondary-text);
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
}

.tab:active {
  background-color: var(--color-control);
}

.tab[aria-selected='true'] {
  background-color: var(--color-accent);
  color: var(--color-text-on-accent);
}

.tab:disabled {
  opacity: 0.4;
}

@media (max-width: 599px) {
  .tab {
    padding: 0 8px;
  }
}
