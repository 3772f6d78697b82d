.button {
  position: absolute;
  right: -14px;
  bottom: calc(100% - 18px);
  display: flex;
  align-items: center;
  justify-content: flex-end;
  width: var(--touch-size);
  height: var(--touch-size);
  padding: 0 5px 16px 0;
  pointer-events: auto;
}

.lamp {
  padding: 1px 3px;
  border-radius: 4px;
  background: var(--color-danger);
  color: var(--color-recess);
  font-size: 9px;
  font-weight: 700;
  text-transform: uppercase;
}

.button:active .lamp {
  filter: brightness(1.3);
}

@media (max-width: 999px) {
  .button {
    right: -8px;
  }
}

@media (max-width: 599px), (max-height: 559px) {
  .button {
    right: -5px;
    bottom: calc(100% - 28px);
    padding-bottom: 28px;
  }
}
