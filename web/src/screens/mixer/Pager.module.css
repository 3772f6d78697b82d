.pager {
  display: flex;
  min-width: 0;
}

.pages {
  display: grid;
  grid-auto-flow: column;
  gap: 8px;
  margin: 0 8px;
  overflow-x: auto;
  scrollbar-width: none;
}

.pages::-webkit-scrollbar {
  display: none;
}

.page {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 52px;
  height: var(--touch-size);
  padding: 0 9px;
  border: 2px solid transparent;
  border-radius: var(--radius);
  background: var(--color-surface);
  color: var(--color-secondary-text);
  font-size: 0.875rem;
  font-weight: 700;
  white-space: nowrap;
}

.page:active {
  background: var(--color-control);
}

.page[aria-current='true'] {
  border-color: var(--color-accent);
  color: var(--color-text);
}

.meters {
  width: 78px;
  height: 26px;
  margin-left: 9px;
}

.page[aria-current='false'] .meters {
  opacity: 0.6;
}

@media (max-width: 1099px), (max-height: 559px) {
  .pages {
    gap: 4px;
    margin: 0 4px;
  }

  .page {
    flex-direction: column;
    min-width: 54px;
    padding: 0 4px;
    font-size: 0.75rem;
  }

  .meters {
    width: 40px;
    height: 14px;
    margin: 1px 0 0;
  }
}
