.choice {
  display: grid;
  gap: 8px;
}
