.picker {
  display: flex;
  align-items: center;
  min-width: 88px;
  max-width: 220px;
  height: var(--touch-size);
  padding: 0 10px 0 14px;
  border-radius: var(--radius);
  background: var(--color-control);
  color: var(--sends-light);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: left;
}

.picker:active {
  filter: brightness(1.3);
}

.name {
  flex: 1;
  margin-right: 4px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (max-width: 599px), (max-height: 559px) {
  .picker {
    width: 88px;
    padding: 0 2px 0 8px;
    background: var(--sends-light);
    color: var(--color-recess);
    font-size: 0.75rem;
    line-height: 1.2;
  }

  .name {
    max-height: 2.4em;
    margin-right: 0;
    white-space: normal;
  }
}
