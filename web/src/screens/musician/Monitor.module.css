.monitor {
  display: grid;
  flex: 1 0 auto;
  grid-template: auto minmax(200px, 1fr) auto / minmax(0, 1fr);
  gap: 10px 20px;
  width: 100%;
  max-width: 560px;
  margin: 0 auto;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto auto;
  align-items: center;
  margin-right: -10px;
}

.identity {
  margin-right: 6px;
}

.name {
  font-size: 1.625rem;
  line-height: 1.2;
}

.bus {
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}

.faders {
  position: relative;
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}

/* It floats, so that it moves no fader under a finger. */
.notice {
  position: absolute;
  top: 8px;
  right: 8px;
  left: 8px;
  pointer-events: none;
}

@media (min-width: 600px) and (orientation: landscape) {
  .monitor {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) minmax(0, 22.5rem);
    max-width: 900px;
  }

  .faders {
    grid-area: 1 / 1 / 3;
  }

  /* The column beside the faders is empty between the header and the saved mixes. */
  .notice {
    top: 64px;
    right: auto;
    left: calc(100% + 20px);
    width: 22.5rem;
  }
}
