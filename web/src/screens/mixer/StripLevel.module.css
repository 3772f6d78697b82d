.value {
  grid-area: value;
}

.fader {
  grid-area: fader;
  margin: 0 -4px;
}

@media (max-width: 599px), (max-height: 559px) {
  .fader {
    margin: 2px 0;
  }
}
