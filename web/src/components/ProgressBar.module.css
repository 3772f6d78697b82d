.bar {
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background: var(--color-recess);
}

.fill {
  height: 100%;
  background: var(--color-accent);
  transform-origin: left;
  transition: transform 0.2s linear;
}
