.bar {
  display: flex;
}

.level {
  display: grid;
  flex: 1;
  grid-template:
    'name slider value meter' var(--touch-size) / minmax(58px, auto)
    minmax(var(--touch-size), 1fr) var(--touch-size) auto;
  min-width: 0;
  border-radius: var(--radius);
  background: var(--strip-background);
}

.slider {
  margin-left: 4px;
}

.level .meter {
  width: 7px;
  height: 32px;
  margin: 6px 6px 6px 0;
}

.bar .button {
  flex: none;
  width: 52px;
  margin-left: 4px;
}
