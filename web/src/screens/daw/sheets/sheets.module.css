.text {
  color: var(--color-secondary-text);
}

.hint {
  margin-top: 6px;
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.warning {
  color: var(--color-warning);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}

.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}

.tabs {
  margin-top: 4px;
}

.banks[role='tablist'] {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
}

.armedTrack {
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 14px 0 12px;
  border-left: 5px solid;
  border-radius: 4px var(--radius) var(--radius) 4px;
  background: var(--color-background);
}

.armedTrack > :first-child {
  flex: 1;
  margin-right: 8px;
}

.vTracks {
  display: grid;
  grid-auto-rows: 54px;
  grid-template-columns: repeat(4, 1fr);
  gap: 6px;
}

.timeField {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
  align-items: start;
}

.timeField + .timeField {
  margin-top: 12px;
}

.timeField > button {
  margin-top: 21px;
}

.locatorNumber {
  display: block;
  min-width: 24px;
  color: var(--color-secondary-text);
  font-weight: 700;
}

.shortcuts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px 12px;
  margin-top: 8px;
  font-size: 0.8125rem;
}

.shortcuts kbd {
  display: inline-block;
  min-width: 26px;
  margin-right: 6px;
  padding: 2px 6px;
  border-radius: 5px;
  background: var(--color-control);
  font: inherit;
  font-weight: 700;
  text-align: center;
}

@media (max-height: 559px) {
  .vTracks {
    grid-template-columns: repeat(8, 1fr);
    gap: 4px;
  }

  .vTracks > button {
    padding: 0;
  }
}
