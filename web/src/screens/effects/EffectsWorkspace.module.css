.workspace {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 208px minmax(0, 1fr);
  gap: 8px;
  min-height: 0;
}

.rack {
  display: grid;
  align-content: start;
  gap: 8px;
  overflow: auto;
}

@media (max-width: 899px) and (orientation: portrait) {
  .workspace {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }

  .rack {
    grid-auto-columns: minmax(168px, 1fr);
    grid-auto-flow: column;
  }
}

@media (max-width: 599px) {
  .rack {
    grid-auto-flow: row;
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 4px;
  }
}
