.settings {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 120px minmax(0, 1fr);
  min-height: 0;
}

.strip {
  --strip-background: var(--color-surface);

  display: grid;
}

.cards {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  overflow-y: auto;
}

.cards > section {
  flex: 1 1 240px;
  margin: 0 0 8px 8px;
}

.cards [role='switch'] {
  width: 100%;
}

.cards > .wide {
  flex-basis: 100%;
}

.name {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 52px;
  margin-bottom: 10px;
  padding: 0 14px;
  border-radius: var(--radius);
  background: var(--color-recess);
  font-size: 1.125rem;
  font-weight: 700;
}

.cards .nameAll {
  flex: none;
  margin-right: -8px;
  padding: 0 8px;
  color: var(--color-accent);
}

.swatches {
  display: grid;
  grid-template-columns: repeat(8, minmax(0, 1fr));
  gap: 6px;
}

.swatch {
  display: flex;
  align-items: center;
  justify-content: center;
  height: var(--touch-size);
  border-radius: var(--radius);
  color: var(--color-recess);
}

.name:active:not(:disabled),
.swatch:active:not(:disabled) {
  filter: brightness(1.2);
  transform: scale(0.99);
}

.name:disabled,
.swatch:disabled {
  opacity: 0.4;
}

.cards .sendsLink {
  margin-top: 8px;
}

.count {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
  text-align: right;
}

.section:not(:last-child) {
  margin-bottom: 14px;
}

.section > h3 {
  margin-bottom: 6px;
}

@media (max-width: 599px), (max-height: 559px) {
  .settings {
    grid-template-columns: 92px minmax(0, 1fr);
  }
}

@media (max-width: 699px) {
  .swatches {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
