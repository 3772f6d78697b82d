.fader {
  --cap-height: 46px;
  --cap-width: 44px;
  --side-width: 10px;
  position: relative;
  min-height: 0;
}

.input {
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  contain: strict;
  border-radius: var(--radius);
  cursor: ns-resize;
  touch-action: none;
}

.input[aria-disabled='true'] {
  cursor: default;
  opacity: 0.4;
}

.travel,
.side {
  position: absolute;
  top: calc(var(--cap-height) / 2 + 2px);
  bottom: calc(var(--cap-height) / 2 + 2px);
  pointer-events: none;
}

.travel {
  left: 47%;
  width: var(--cap-width);
  margin-left: calc(var(--cap-width) / -2);
}

.side {
  left: calc(73.5% + var(--cap-width) / 4 - var(--side-width) / 2 - 1px);
  width: var(--side-width);
}

.slot,
.fill,
.carriage {
  position: absolute;
  top: 0;
  bottom: 0;
}

.slot {
  bottom: -4px;
  left: calc(50% - 3px);
  width: 6px;
  border-radius: 3px;
  background: var(--color-recess);
}

.fill {
  left: calc(50% - 2px);
  width: 4px;
  background: var(--fader-colour);
}

.carriage {
  width: 100%;
  will-change: transform;
}

/* The slot above the cap travels with it and hides the fill, so a move is one transform. */
.carriage::before {
  position: absolute;
  bottom: 100%;
  left: calc(50% - 3px);
  width: 6px;
  height: calc(100% + var(--cap-height));
  background: var(--color-recess);
  content: '';
}

.cap {
  position: relative;
  height: var(--cap-height);
  margin-top: calc(var(--cap-height) / -2);
  border-radius: 8px;
  background:
    linear-gradient(var(--color-background), var(--color-background)) center /
      100% 3px,
    linear-gradient(rgba(0, 0, 0, 0.18), rgba(0, 0, 0, 0.18)) center 24% / 60%
      2px,
    linear-gradient(rgba(0, 0, 0, 0.18), rgba(0, 0, 0, 0.18)) center 76% / 60%
      2px;
  background-color: var(--cap-colour, #e9eaec);
  background-repeat: no-repeat;
  box-shadow: 0 3px 2px rgba(0, 0, 0, 0.45);
}

.input:active:not([aria-disabled='true']) .cap,
.dragging .cap {
  box-shadow: 0 0 0 3px var(--fader-colour);
}

.unknown .cap {
  border: 2px dashed var(--color-secondary-text);
  background: var(--color-control);
  box-shadow: none;
  font-weight: 700;
  line-height: calc(var(--cap-height) - 4px);
  text-align: center;
}

@media (max-width: 999px), (max-height: 559px) {
  .fader {
    --cap-width: 32px;
    --side-width: 7px;
  }
}

@media (max-width: 599px), (max-height: 559px) {
  .fader {
    --cap-height: 32px;
    --cap-width: 28px;
    --side-width: 6px;
  }

  .travel {
    left: calc(50% - 4px);
  }

  .side {
    left: calc(50% + var(--cap-width) / 2 - 2px);
  }

  .cap {
    border-radius: 6px;
  }
}

@media (max-width: 359px),
  (max-width: 759px) and (max-height: 559px) and (orientation: landscape) {
  .fader {
    --cap-width: 22px;
  }
}
