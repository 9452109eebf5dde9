[data-feedback] {
  cursor: pointer;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

/* A touch screen would keep the hover after a tap. */
@media (hover: hover) {
  [data-feedback='dim']:hover {
    opacity: 0.9;
  }
  [data-feedback='highlight']:enabled:hover {
    background-color: var(--highlight);
  }
}

[data-feedback='dim']:active {
  opacity: 0.6;
}

[data-feedback='highlight']:enabled:active {
  background-color: var(--highlight);
}

[data-feedback]:disabled {
  cursor: default;
  opacity: 0.4;
}
