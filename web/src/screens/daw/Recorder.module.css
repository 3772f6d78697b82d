.recorder {
  display: grid;
  flex: 1;
  grid-template: minmax(160px, 1fr) auto / minmax(0, 1fr);
  gap: 8px;
  min-height: 0;
}

@media (min-width: 640px) and (max-height: 559px) {
  .recorder {
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) 304px;
    gap: 6px;
  }
}
