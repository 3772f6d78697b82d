.form {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: 10px 20px;
  width: 100%;
  max-width: 560px;
  height: 100%;
  margin: 0 auto;
}

.header {
  display: flex;
  align-items: center;
  margin-left: -10px;
}

.title {
  font-size: 1.625rem;
}

.fields {
  position: relative;
  overflow-y: auto;
}

.name {
  margin-bottom: 14px;
}

.name input {
  scroll-margin-top: 100px;
}

.section {
  min-width: 0;
  margin: 0 0 12px;
  padding: 0;
  border: 0;
}

.section legend {
  margin-bottom: 6px;
  padding: 0;
}

.knownName {
  margin: 0 8px 8px 0;
}

.footer {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
}

.status,
.error {
  color: var(--color-warning);
  font-size: 0.875rem;
}

.error {
  color: var(--color-danger-text);
}

.status:not(:empty),
.error:not(:empty) {
  margin-bottom: 10px;
}

@media (min-width: 600px) and (max-height: 559px) {
  .form {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) 280px;
    max-width: 900px;
  }

  .footer {
    grid-area: 1 / 2 / 3;
  }
}
