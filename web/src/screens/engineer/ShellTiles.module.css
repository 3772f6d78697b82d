.tiles {
  display: grid;
  flex: none;
  gap: 6px;
}

@media (max-width: 599px) {
  .tiles {
    grid-auto-flow: column;
  }
}
