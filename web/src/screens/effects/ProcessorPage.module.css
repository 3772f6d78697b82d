.page {
  display: flex;
  flex-direction: column;
  overflow: hidden auto;
}

.blocks {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  margin: 4px -4px -4px;
}

.blocks > * {
  margin: 4px;
}
