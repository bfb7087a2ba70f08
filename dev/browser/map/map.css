.preview-map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's panes below the app's controls. */
  isolation: isolate;
  outline: none;
}

.town-label {
  font-size: 11px;
  text-align: center;
  opacity: 0.85;
}

.town-label div::before {
  content: attr(data-name);
}
