.mark {
  position: absolute;
  width: 100%;
  border-top: 1px solid var(--line);
  color: var(--color-secondary-text);
}

.mark::before {
  position: absolute;
  top: -7px;
  right: calc(100% + var(--cap-width) / 4 - 5px);
  content: attr(data-text);
  font-size: 10px;
  line-height: 12px;
}

.unity {
  border-color: var(--color-secondary-text);
  color: var(--color-text);
  font-weight: 700;
}

@media (max-width: 599px), (max-height: 559px) {
  .mark::before {
    display: none;
  }
}
