.shell {
  display: flex;
  height: 100%;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 0;
}

.screen {
  position: relative;
  flex: 1;
  min-width: 0;
  min-height: 0;
  margin-bottom: env(safe-area-inset-bottom);
}

@media (max-width: 599px) {
  .shell {
    flex-direction: column-reverse;
  }

  .screen {
    margin-bottom: 0;
  }
}
