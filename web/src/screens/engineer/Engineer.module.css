.shell {
  display: flex;
  height: 100%;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 0;
}

.screen {
  position: relative;
  flex: 1;
  min-width: 0;
  min-height: 0;
  margin-bottom: env(safe-area-inset-bottom);
}

/* Only the buttons of a notice take touches, so the controls under it stay usable. */
.notices {
  position: absolute;
  z-index: 10;
  top: 108px;
  right: 8px;
  left: 8px;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  max-width: 520px;
  margin: 0 auto;
  pointer-events: none;
}

@media (max-height: 559px) {
  .notices {
    top: 56px;
  }
}

@media (max-width: 599px) {
  .shell {
    flex-direction: column-reverse;
  }

  .screen {
    margin-bottom: 0;
  }
}
