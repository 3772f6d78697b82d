.frame {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding: 6px 12px 12px;
}

.header {
  display: flex;
  flex: none;
  margin-bottom: 6px;
}

.toolbar {
  position: relative;
  display: flex;
  flex: 0 1 auto;
  align-items: center;
  min-width: 0;
  overflow-x: auto;
  scrollbar-width: none;
}

.toolbar::-webkit-scrollbar {
  display: none;
}

.toolbar > :not(:last-child) {
  margin-right: 8px;
}

.title {
  padding-left: 4px;
  font-size: 1.375rem;
  white-space: nowrap;
}

.status {
  display: flex;
  flex: 1 0 198px;
  align-items: center;
  justify-content: flex-end;
  min-width: 0;
  margin-left: 8px;
}

.status > :not(:first-child) {
  margin-left: 6px;
}

.body {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow-y: auto;
}

@media (max-width: 999px), (max-height: 559px) {
  .frame {
    padding: 6px 8px;
  }
}

@media (max-width: 599px), (max-width: 899px) and (orientation: portrait) {
  .header {
    flex-direction: column-reverse;
  }

  .status {
    flex: none;
    margin: 0 0 6px;
  }

  .status > :first-child {
    margin-right: auto;
  }
}

@media (max-width: 599px) {
  .toolbar > [role='tablist'] {
    flex-grow: 1;
  }
}

/* A small landscape phone needs the header for its tabs. */
@media (min-width: 600px) and (max-width: 799px) and (orientation: landscape) {
  .status {
    flex: 1 0 auto;
    margin-left: 0;
  }

  .toolbar [role='tab'] {
    padding: 0 6px;
  }
}
