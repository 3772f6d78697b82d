.summary {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;
  max-width: 340px;
  height: var(--touch-size);
  padding: 0 6px 0 4px;
  font-size: 0.875rem;
  line-height: 1.2;
}

/* The project name wraps under the model when both do not fit on one line. */
.names {
  display: flex;
  flex-wrap: wrap;
  min-width: 0;
}

.names strong {
  margin-right: 8px;
}

.project {
  color: var(--color-secondary-text);
}

.battery {
  display: grid;
  flex: none;
  justify-items: center;
  margin-left: 6px;
  color: var(--color-warning);
  font-size: 11px;
  font-weight: 700;
}

.summary .progress {
  position: absolute;
  right: 6px;
  bottom: 0;
  left: 4px;
  height: 3px;
}

/* A small landscape phone needs the header for its tabs. */
@media (min-width: 600px) and (max-width: 799px) and (orientation: landscape) {
  .names {
    display: none;
  }
}
