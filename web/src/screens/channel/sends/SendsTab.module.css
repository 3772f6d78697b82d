.sends {
  display: grid;
  flex: 1 0 auto;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}

.sends .card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  padding: 6px 16px;
}

.send {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  margin-bottom: 10px;
  border-bottom: 1px solid var(--line);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--touch-size);
  margin-bottom: 10px;
}

.name {
  font-size: 0.9375rem;
}

@media (max-width: 599px) {
  .sends {
    grid-template-columns: minmax(0, 1fr);
  }
}
