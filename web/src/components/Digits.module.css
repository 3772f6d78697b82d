.digit {
  display: inline-block;
  width: 0.6em;
  text-align: center;
}
