/* The element name outranks Leaflet's own rules. */
div.map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: light-dark(#eceee8, #22262a);
  font-family: inherit;
}

.rail-line {
  stroke: light-dark(#c3c9cf, #444d56);
  stroke-width: 2.5;
}

.station {
  box-sizing: border-box;
  border: 2px solid light-dark(#8793a1, #76828f);
  border-radius: 50%;
  background: light-dark(#fff, #22262a);
}

.station span {
  position: absolute;
  top: 8px;
  left: 50%;
  translate: -50%;
  color: light-dark(#56677a, #a2b0bf);
  font-size: 11px;
  white-space: nowrap;
}

.user-position {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 0 10px #1a73e833;
}

.draggable-pin::before {
  content: '';
  position: absolute;
  width: 32px;
  height: 32px;
  border-radius: 50% 50% 0;
  background: radial-gradient(circle, #fff 5px, #e0382b 6px);
  box-shadow: 1px 1px 4px #0006;
  rotate: 45deg;
}
