.members {
  display: grid;
  align-content: center;
  padding: 4px;
  overflow: hidden;
  border-radius: 8px;
  background: rgba(0, 0, 0, 0.28);
  color: var(--color-secondary-text);
  font-size: 12px;
  line-height: 17px;
  text-align: center;
}

@media (max-width: 599px), (max-height: 559px) {
  .members {
    padding: 0;
    background: none;
  }
}
