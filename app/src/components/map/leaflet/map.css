/* The colours are the theme's, which LeafletMap sets as variables. */
.map-frame {
  flex: 1;
  position: relative;
  isolation: isolate;
}

.map-frame .leaflet-container {
  position: absolute !important;
  inset: 0;
  background: var(--background);
  font-family: system-ui, sans-serif;
}

.map-grid .leaflet-tile {
  background-image:
    linear-gradient(var(--border) 1px, transparent 1px),
    linear-gradient(90deg, var(--border) 1px, transparent 1px);
  background-size: 32px 32px;
}

@media (prefers-color-scheme: dark) {
  .map-tiles {
    filter: invert(1) hue-rotate(180deg) brightness(0.9);
  }
}

.fence-circle {
  stroke: var(--primary);
  fill: var(--primary);
}

.fence-tag span {
  position: absolute;
  transform: translate(-50%, -60%);
  max-width: 160px;
  padding: 2px 8px;
  overflow: hidden;
  border: 1px solid var(--primary);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.fence-tag:focus-visible span {
  outline: 2px solid var(--primary);
}

.map-pin::after {
  content: '';
  position: absolute;
  inset: 11px;
  border: 3px solid var(--thumb);
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 1px 4px var(--scrim);
}

.map-frame .leaflet-control-zoom {
  border: 1px solid var(--border) !important;
  border-radius: 12px;
  overflow: hidden;
}

.map-frame .leaflet-container .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
  font-family: inherit;
  font-weight: 400;
  line-height: 42px;
}

.map-frame .leaflet-container .leaflet-control-scale-line,
.map-frame .leaflet-container .leaflet-control-attribution {
  background: var(--card);
  color: var(--text);
  text-shadow: none;
}

.map-frame .leaflet-control-attribution a {
  color: var(--primary);
  text-decoration: underline;
}
