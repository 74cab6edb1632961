.leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: none;
  outline-offset: -2px;
}

/* Above the tiles and below the route line. */
.leaflet-townLabels-pane {
  z-index: 300;
}

/* Generated content, so that a town name is no more part of the page's text than on a phone. */
.town-label span::after {
  content: attr(data-name);
  position: absolute;
  /* Low enough to stay readable under a pin on the town's centre. */
  transform: translate(-50%, 15px);
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--halo-color);
}
