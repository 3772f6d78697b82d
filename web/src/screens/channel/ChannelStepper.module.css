/* A fixed width keeps the arrows under the finger from one channel to the next. */
.stepper {
  display: flex;
  flex: 0 1 240px;
  width: 240px;
  min-width: 170px;
  border-radius: var(--radius);
  color: var(--color-recess);
}

.name {
  flex: 1;
  min-width: 0;
  border-radius: var(--radius);
  font-size: 0.875rem;
  font-weight: 700;
}

.name:active:not(:disabled) {
  background: rgba(0, 0, 0, 0.12);
}

@media (max-width: 599px) {
  .stepper {
    flex-grow: 1;
  }
}
