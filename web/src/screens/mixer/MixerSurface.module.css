.surface {
  --sends-light: #64b5f6;
  --strip-background: var(--color-surface);
  --strip-gap: 6px;
  display: grid;
  flex: 1;
  grid-template:
    'controls controls' auto 'strips master' minmax(0, 1fr)
    / minmax(0, 8.35fr) minmax(0, 1fr);
  gap: 8px calc(var(--strip-gap) * 2);
  min-height: 0;
}

.sendsMode {
  --strip-background: #1e2c3a;
}

.controls {
  display: flex;
  grid-area: controls;
  min-width: 0;
}

.controls > :not(:first-child) {
  margin-left: 8px;
}

.controls > :first-child {
  margin-right: auto;
}

.strips {
  display: grid;
  grid-area: strips;
  grid-auto-rows: 100%;
  grid-template-columns: repeat(8, minmax(0, 1fr));
  gap: var(--strip-gap);
  touch-action: pan-y;
}

.master {
  display: grid;
  grid-area: master;
  grid-template: 100% / 100%;
  min-width: 0;
}

@media (max-width: 999px) {
  .surface {
    --strip-gap: 3px;
  }
}

@media (max-width: 599px), (max-height: 559px) {
  .surface {
    --strip-gap: 4px;
    gap: 6px;
  }

  .controls > :not(:first-child) {
    margin-left: 4px;
  }

  .strips {
    grid-auto-rows: minmax(220px, 1fr);
    overflow-y: auto;
  }
}

@media (max-height: 559px) {
  .surface {
    grid-template:
      'controls master' auto 'strips strips' minmax(0, 1fr)
      / auto minmax(300px, 1fr);
  }
}

@media (max-width: 599px) {
  .surface {
    grid-template: 'controls' auto 'strips' minmax(0, 1fr) 'master' auto / 100%;
  }

  .strips {
    grid-auto-rows: minmax(236px, 1fr);
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
