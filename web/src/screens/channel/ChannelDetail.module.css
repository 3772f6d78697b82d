.tabs {
  flex: none;
  margin-bottom: 6px;
}
