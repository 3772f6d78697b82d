/* A line could otherwise break between two cells. */
.digits {
  white-space: nowrap;
}

.digit {
  display: inline-block;
  width: 0.64em;
  text-align: center;
}
