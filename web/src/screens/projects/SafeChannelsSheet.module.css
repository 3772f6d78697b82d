.group {
  margin-top: 14px;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(106px, 1fr));
  gap: 6px;
  margin-top: 6px;
}

.grid > button {
  padding: 0 6px;
}
