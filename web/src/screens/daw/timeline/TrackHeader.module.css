.header {
  display: flex;
  align-items: center;
  min-width: 0;
  padding: 0 8px 0 11px;
  border-left: 5px solid;
  border-radius: 3px 0 0 3px;
  background: var(--color-background);
}

.name {
  flex: 1;
  min-width: 0;
  line-height: 1.25;
}

.name > * {
  display: block;
}

.name > strong {
  font-size: 0.875rem;
}

.name > span {
  color: var(--color-secondary-text);
  font-size: 0.6875rem;
}

.meter {
  position: relative;
  flex: none;
  width: 5px;
  height: 34px;
  margin: 0 6px 0 2px;
}

.header .vTrack {
  width: 56px;
  margin-right: 4px;
  padding: 0;
}

.vTrack > span {
  display: flex;
  align-items: center;
}

.header .arm {
  padding: 0;
  color: var(--color-secondary-text);
}

.dot {
  display: block;
  width: 14px;
  height: 14px;
  border: 2px solid var(--color-secondary-text);
  border-radius: 50%;
}

.armed .dot {
  border: 0;
  background: var(--color-text);
}

/* A take locks the button, and is when the armed tracks matter most. */
.header .armed:disabled {
  opacity: 1;
}

@media (max-width: 599px), (max-height: 559px) {
  .header {
    padding: 0 4px 0 6px;
    border-left-width: 4px;
  }

  .name > strong {
    font-size: 0.8125rem;
  }

  .meter {
    margin-right: 4px;
  }

  .header .vTrack {
    width: var(--touch-size);
  }

  .vTrack [aria-hidden] {
    display: none;
  }
}
