.section {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  min-height: 0;
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: 1.75rem;
}

.edit {
  margin: -16px -8px 0 0;
  padding: 16px 8px 0;
  color: var(--color-accent);
}

.mixes {
  display: flex;
  flex: none;
  margin-bottom: 12px;
  overflow-x: auto;
}

/* A fourth mix shows in part, which says that the row scrolls. */
.mixes .mix {
  flex: 1 0 27%;
  min-width: 0;
  padding: 0 8px;
}

.mix:not(:first-child) {
  margin-left: 8px;
}

.mix[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--color-accent);
}

.empty {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: var(--touch-size);
  padding: 2px 8px;
  border: 1px dashed rgba(255, 255, 255, 0.25);
  border-radius: var(--radius);
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}
