.flag {
  position: absolute;
  top: 0;
  display: flex;
  align-items: center;
  min-width: var(--touch-size);
  height: var(--touch-size);
  pointer-events: auto;
  touch-action: none;
}

.flag > span {
  flex: 1;
  padding: 5px 9px;
  border-radius: 6px 6px 6px 0;
  background: #45484b;
  font-size: 0.75rem;
  font-weight: 700;
  text-align: left;
}

.flag:active > span {
  background: var(--color-accent);
  color: var(--color-text-on-accent);
}
