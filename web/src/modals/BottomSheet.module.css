.overlay,
.backdrop {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.overlay {
  z-index: 20;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 8px;
}

.backdrop {
  background: rgba(0, 0, 0, 0.62);
}

.sheet {
  --tabs-background: var(--color-recess);
  position: relative;
  display: flex;
  flex-direction: column;
  width: 440px;
  max-width: 100%;
  max-height: 100%;
  padding-bottom: 16px;
  border-radius: 16px;
  outline: none;
  animation: rise 0.16s ease-out;
  background: var(--color-surface);
  box-shadow: 0 12px 48px rgba(0, 0, 0, 0.5);
}

.wide {
  width: 720px;
}

.header {
  display: flex;
  flex: none;
  align-items: center;
  padding: 8px 8px 4px 20px;
}

.title {
  flex: 1;
  min-width: 0;
  font-size: 1.125rem;
  overflow-wrap: break-word;
}

.body {
  position: relative;
  min-height: 0;
  padding: 0 20px;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.footer {
  display: grid;
  flex: none;
  grid-auto-columns: minmax(min-content, 1fr);
  grid-auto-flow: column;
  gap: 10px;
  padding: 16px 20px 0;
}

@keyframes rise {
  from {
    transform: translateY(24px);
  }
}

@media (max-width: 599px) {
  .overlay {
    align-items: flex-end;
    padding: 24px 0 0;
  }

  .sheet {
    width: 100%;
    padding-bottom: max(16px, env(safe-area-inset-bottom));
    border-radius: 16px 16px 0 0;
  }
}
