.card {
  flex: none;
  width: 100%;
  max-width: 760px;
  margin: 0 auto;
}
