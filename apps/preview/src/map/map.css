/* The element name outranks Leaflet's own rules. */
div.map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: light-dark(#f0f0ea, #323c47);
  font-family: inherit;
}

.station {
  box-sizing: border-box;
  border: 2px solid light-dark(#8793a1, #76828f);
  border-radius: 50%;
  background: light-dark(#fff, #323c47);
}

.station span {
  position: absolute;
  top: 12px;
  left: 50%;
  translate: -50%;
  color: light-dark(#56677a, #c4cfdb);
  font-size: 12px;
  font-weight: 700;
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
