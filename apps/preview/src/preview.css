:root {
  color-scheme: light dark;
  font-family: 'Noto Sans JP', sans-serif;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 32px);
  margin: auto;
  border: 6px solid #333;
  border-radius: 48px;
}

/* The camera cut-out and home indicator show where content would collide with them. */
.ready::before,
.ready::after {
  content: '';
  position: fixed;
  z-index: 10000;
  border-radius: 16px;
  pointer-events: none;
}

.ready::before {
  inset: 10px calc(50% - 55px) auto;
  height: 30px;
  background: #000;
}

.ready::after {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  background: #888;
}

.toast {
  position: fixed;
  z-index: 10001;
  inset: 52px 16px auto;
  width: fit-content;
  margin: auto;
  padding: 12px 22px;
  border-radius: 24px;
  background: light-dark(#fff, #3a3a3c);
  box-shadow: 0 6px 24px #0003;
  font-size: 14px;
  font-weight: 700;
  pointer-events: none;
}

.toast.success::before {
  content: '✓ ' / '';
  color: #34a853;
}

.toast.error::before {
  content: '✕ ' / '';
  color: #ff453a;
}

dialog {
  width: 250px;
  padding: 20px;
  border: 0;
  border-radius: 28px;
  background: light-dark(#f5f5f5, #2c2c2e);
}

dialog::backdrop {
  background: #0006;
}

dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

dialog :is(h2, p, input) {
  grid-column: span 2;
  margin: 0;
  font-size: 17px;
}

dialog p {
  margin-bottom: 8px;
  font-size: 14px;
  white-space: pre-line;
}

dialog :is(button, input) {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 24px;
  outline: none;
  background: #8883;
  font: inherit;
}

dialog .destructive {
  color: light-dark(#d70015, #ff6961);
}
