.bar {
  margin-top: 6px;
  background: var(--color-control);
}
