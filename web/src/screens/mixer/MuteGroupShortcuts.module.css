.shortcuts {
  display: grid;
  grid-template-columns: 100%;
  align-content: space-between;
}
