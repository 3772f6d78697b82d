.group {
  margin-top: 14px;
}

.group > h3 {
  margin-bottom: 6px;
}
