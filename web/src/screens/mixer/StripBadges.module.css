.badges {
  position: relative;
  display: flex;
  grid-area: badges;
  align-items: flex-start;
  justify-content: center;
  margin: -10px -4px 0;
  pointer-events: none;
}

.badge {
  min-width: 0;
  margin: 1px 0.5px;
  padding: 0 2.5px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--color-recess);
  color: var(--color-secondary-text);
  font-size: 9px;
  font-weight: 700;
  line-height: 14px;
  text-transform: uppercase;
  white-space: nowrap;
}

.armed {
  flex: none;
  background: var(--color-danger);
  color: var(--color-recess);
}

.automix {
  color: var(--color-warning);
}

@media (max-width: 599px), (max-height: 559px) {
  .badges {
    flex-wrap: wrap;
    align-content: center;
    margin: 0;
  }
}
