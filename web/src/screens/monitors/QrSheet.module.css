.content {
  display: grid;
  align-items: center;
  justify-items: center;
  gap: 14px;
  text-align: center;
}

.code {
  width: 260px;
  height: 260px;
  border-radius: var(--radius);
  background: #fff;
}

.address {
  margin-bottom: 4px;
  color: var(--color-accent);
  font-weight: 700;
  user-select: text;
  word-break: break-word;
}

.advice {
  color: var(--color-secondary-text);
  font-size: 0.875rem;
}

@media (min-width: 600px) and (max-height: 559px) {
  .content {
    grid-template-columns: auto 1fr;
    text-align: left;
  }

  .code {
    width: 200px;
    height: 200px;
  }
}
