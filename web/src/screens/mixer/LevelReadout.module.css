/* Containment keeps a changing value from laying out the whole strip. */
.readout {
  contain: strict;
  font-size: 16px;
}

.unit {
  color: var(--color-secondary-text);
  font-size: 11px;
}

@media (max-width: 599px), (max-height: 559px) {
  .readout {
    font-size: 14px;
    line-height: 1.1;
  }

  .unit {
    display: block;
    font-size: 10px;
  }
}
