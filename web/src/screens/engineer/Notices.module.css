/* Beside Undo and Redo, over the console's name. */
.notices {
  position: absolute;
  z-index: 10;
  top: 2px;
  right: 112px;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  width: calc(100% - 120px);
  max-width: 520px;
}

.belowBanner {
  top: 54px;
}

/* The first row of a portrait phone holds Stop and the headphone mute. */
@media (max-width: 599px) {
  .notices {
    top: 52px;
    right: 8px;
    width: calc(100% - 16px);
    max-width: none;
  }
}
