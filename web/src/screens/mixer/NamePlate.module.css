.plate {
  display: grid;
  grid-area: name;
  align-content: center;
  margin-top: 6px;
  padding: 0 3px;
  border-radius: 8px;
  color: var(--color-recess);
  line-height: 1.25;
  text-align: center;
}

.plate:active {
  filter: brightness(1.15);
}

.plate:focus {
  outline-offset: 1px;
}

.name {
  font-size: 15px;
}

.details {
  font-size: 11px;
  font-weight: 700;
}

.link {
  position: relative;
  top: -1px;
  margin-left: 3px;
  line-height: 0;
}

.dcas::before {
  content: ' · ';
}

.short {
  display: none;
}

@media (max-width: 1099px), (max-height: 559px) {
  .name {
    font-size: 13px;
  }

  .details {
    font-size: 10px;
  }

  .long {
    display: none;
  }

  .short {
    display: inline;
  }
}

@media (max-width: 599px), (max-height: 559px) {
  .plate {
    margin-top: 0;
  }
  .plate:focus {
    outline-offset: -2px;
  }
}
