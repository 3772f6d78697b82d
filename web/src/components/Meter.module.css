.meter {
  display: block;
  width: 100%;
  height: 100%;
}

.stale {
  opacity: 0.35;
}
