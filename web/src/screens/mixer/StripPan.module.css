.pan {
  --handle-colour: #e9eaec;
  --handle-size: 14px;
  grid-area: pan;
  align-self: center;
  padding: 0 8px 6px;
}

.value {
  margin: 0 -8px 8px;
  color: var(--color-secondary-text);
  font-size: 11px;
  font-weight: 700;
  text-align: center;
}

@media (max-width: 599px), (max-height: 559px) {
  .pan {
    --handle-size: 12px;
  }
}
