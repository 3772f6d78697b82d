.panel {
  --jog-size: 140px;
  --button-height: 64px;
  display: grid;
  grid-template:
    'display buttons jog' 80px
    'display modes jog' 50px / minmax(270px, 1fr) minmax(0, 490px) minmax(
      var(--jog-size),
      0.7fr
    );
  gap: 10px 20px;
  align-items: center;
  padding: 12px 22px;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.display {
  grid-area: display;
  min-width: 0;
}

.timeCode {
  display: block;
  min-height: var(--touch-size);
  color: var(--color-accent);
  font-size: 44px;
  font-weight: 700;
  line-height: 1.1;
  white-space: nowrap;
}

/* At this size the zeros would touch in the usual digit cells. */
.digits > span {
  width: 0.64em;
}

.timeCode:active:not(:disabled) {
  opacity: 0.7;
}

.unknown {
  color: var(--color-secondary-text);
  letter-spacing: 0.1em;
}

.summary {
  color: var(--color-secondary-text);
  font-size: 0.8125rem;
}

.armed {
  color: var(--color-danger-text);
}

.buttons {
  display: grid;
  grid-area: buttons;
  grid-template: var(--button-height) / repeat(3, 1fr) repeat(3, 1.25fr);
  gap: 8px;
  align-self: end;
}

.buttons > button > span {
  transform: scale(1.3);
}

.record {
  color: var(--color-danger);
}

.buttons > .recording {
  color: var(--color-text);
}

.modes {
  display: grid;
  grid-area: modes;
  grid-auto-columns: auto;
  grid-auto-flow: column;
  gap: 8px;
  align-self: start;
}

@media (max-width: 999px) {
  .panel {
    --jog-size: 120px;
    grid-template:
      'display jog' auto
      'buttons buttons' auto
      'modes modes' auto / minmax(0, 1fr) auto;
    padding: 12px 14px 14px;
  }
}

@media (max-width: 599px), (max-height: 559px) {
  .panel {
    --jog-size: 80px;
    --button-height: 54px;
    gap: 6px;
    padding: 6px 8px 8px;
  }

  .display {
    padding-left: 4px;
  }

  .timeCode {
    font-size: 34px;
  }

  .summary {
    font-size: 0.75rem;
  }

  .buttons,
  .modes {
    gap: 4px;
  }

  .modes > button {
    padding: 0 6px;
  }
}

@media (min-width: 640px) and (max-height: 559px) {
  .panel {
    --jog-size: 92px;
    --button-height: 64px;
    grid-template:
      'display jog' 1fr
      'buttons buttons' auto
      'modes modes' auto / minmax(0, 1fr) auto;
    overflow-y: auto;
  }

  .timeCode {
    font-size: 30px;
  }

  .buttons {
    grid-template-columns: repeat(6, 1fr);
  }

  .modes {
    grid-auto-flow: row;
    grid-template-columns: 1fr 1fr;
  }
}
