/* Below the mutes and the transport buttons. */
.toasts {
  position: fixed;
  z-index: 40;
  right: 12px;
  bottom: max(4px, env(safe-area-inset-bottom));
  left: 12px;
  display: grid;
  grid-template-columns: minmax(0, max-content);
  justify-content: center;
  max-width: 480px;
  margin: 0 auto;
  pointer-events: none;
}

/* Above the tabs, where a tap meant for a tab cannot land on the toast's Undo. */
@media (max-width: 599px) {
  .toasts {
    bottom: calc(56px + env(safe-area-inset-bottom));
  }
}
