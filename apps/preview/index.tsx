import '@expo/metro-runtime';
import { createElement } from './src/create-element';
import './src/preview.css';
import { startApp } from './src/start-app';

const MAX_PHONE_WIDTH = 600;

// On a desktop, the page loads itself into a frame of a phone's size.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  const frame = createElement('iframe', {
    className: 'phone-frame',
    title: 'Phone',
    src: location.href,
  });
  document.getElementById('root')?.append(frame);
} else {
  startApp().catch((error: unknown) => {
    document.body.textContent = String(error);
    throw error;
  });
}
