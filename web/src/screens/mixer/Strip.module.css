/* The layout of a channel strip and the master strip; each part names its area. */
.strip {
  display: grid;
  grid-template:
    'top' var(--touch-size) 'pan' 52px 'solo' var(--touch-size)
    'value' var(--touch-size) 'badges' 4px 'fader' minmax(0, 1fr)
    'mute' 56px 'name' 56px / minmax(0, 1fr);
  padding: 7px;
  contain: strict;
  border-radius: var(--radius);
  background: var(--strip-background);
  /* A layer for each strip keeps overlap testing short on every frame. */
  will-change: transform;
}

.thumbnail {
  display: block;
  grid-area: top;
  overflow: hidden;
  border-radius: 8px;
  background: rgba(0, 0, 0, 0.28);
}

.thumbnail:active {
  background: var(--color-recess);
}

.head {
  grid-area: top / top / solo / solo;
  min-height: 0;
}

.solo {
  grid-area: solo;
}

.mute {
  grid-area: mute;
  align-self: end;
}

@media (max-width: 999px) {
  .strip {
    padding: 4px;
  }
}

@media (min-height: 560px) and (max-height: 699px) {
  .strip {
    grid-template-rows: 44px 52px 44px 44px 4px minmax(0, 1fr) 44px 48px;
  }
}

/* On a phone the buttons stand beside the fader, which keeps its travel long. */
@media (max-width: 599px), (max-height: 559px) {
  .strip {
    grid-template:
      'fader value' var(--touch-size) 'fader pan' var(--touch-size)
      'fader badges' minmax(0, 1fr)
      'fader solo' var(--touch-size) 'fader mute' var(--touch-size)
      'name name' var(--touch-size)
      / minmax(0, 1fr) min(var(--touch-size), 52%);
    padding: 0;
  }

  /* The master bar has the mute groups. */
  .strip .head {
    display: none;
  }

  /* The transparent border insets a button and keeps its full touch target. */
  .strip .solo,
  .strip .mute {
    padding: 0;
    border: solid transparent;
    border-width: 0 3px 4px 2px;
    background-clip: padding-box;
    font-size: 10px;
  }
}
