.header.header {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  padding: 6px;
  border-left: 6px solid;
}

.header > * {
  margin: 6px 10px;
}

.patch {
  flex: 3 1 220px;
  min-width: 0;
}

.patch h2 {
  font-size: 1.625rem;
}

.patch p {
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}

.level {
  flex: 2 1 200px;
}

.change.change {
  flex: 1 0 auto;
}
