.mark {
  border-top: 1px solid var(--line);
  color: var(--color-secondary-text);
}

.mark::before {
  display: block;
  width: 16px;
  margin: -7px 0 0 calc(-11px - var(--cap-width) / 4);
  content: attr(data-text);
  font-size: 10px;
  line-height: 12px;
  text-align: right;
}

.unity {
  border-color: var(--color-secondary-text);
  color: var(--color-text);
  font-weight: 700;
}

@media (max-width: 759px), (max-height: 559px) {
  .mark::before {
    display: none;
  }
}
