.keys {
  display: grid;
  grid-auto-rows: 54px;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}

.keys > button {
  font-size: 1.25rem;
}

@media (max-height: 559px) {
  .keys {
    grid-auto-rows: var(--touch-size);
    grid-template-columns: repeat(6, 1fr);
  }
}
