.form {
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 340px;
  margin: auto;
  text-align: center;
}

.badge {
  display: flex;
  justify-self: center;
  padding: 18px;
  border-radius: 50%;
  background: var(--color-control);
  color: var(--color-accent);
}

.title {
  margin-bottom: 8px;
  font-size: 1.5rem;
}

.field input {
  font-size: 1.5rem;
  letter-spacing: 0.4em;
  text-align: center;
}

/* The countdown is this button's label, so it stays readable while disabled. */
.form .submit:disabled {
  opacity: 1;
}

@media (max-height: 559px) {
  .badge {
    display: none;
  }
}
