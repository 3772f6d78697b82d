/* A fixed height keeps the sheet still while a search narrows the list. */
.list {
  height: 42vh;
  min-height: 170px;
  overflow-y: auto;
}

.code {
  width: 2.75em;
}

.empty {
  padding: 24px 12px;
  color: var(--color-secondary-text);
  text-align: center;
  overflow-wrap: break-word;
}
