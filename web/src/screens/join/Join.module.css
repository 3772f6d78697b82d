.join {
  display: grid;
  gap: 40px;
  width: 100%;
  max-width: 420px;
  margin: auto;
}

.brand {
  align-self: center;
  text-align: center;
}

.name {
  font-size: 2.25rem;
}

.secondary,
.status {
  color: var(--color-secondary-text);
}

.roles {
  display: grid;
  gap: 10px;
}

.status {
  min-height: 1.35em;
  margin-top: 10px;
  font-size: 0.875rem;
  text-align: center;
}

@media (min-width: 600px) and (max-height: 559px) {
  .join {
    grid-template-columns: 1fr 1.2fr;
    max-width: 740px;
  }
}
