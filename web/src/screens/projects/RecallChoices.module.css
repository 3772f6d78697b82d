.notes {
  margin-bottom: 6px;
  padding: 10px 12px;
  border-radius: var(--radius);
  background: var(--color-recess);
  font-size: 0.875rem;
}

.heading {
  margin: 14px 0 2px;
}

.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 10px;
}

.footer > p {
  margin-left: 12px;
  text-align: right;
}
