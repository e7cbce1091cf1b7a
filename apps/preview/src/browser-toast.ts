import type { Toast } from '@takeout/mobile/src/services/interaction';
import { createElement } from './create-element';

const DURATION_MS = 3000;

export const browserToast: Toast = {
  show(message, kind = 'info') {
    document.querySelector('.toast')?.remove();
    const toast = createElement('div', { className: `toast ${kind}`, role: 'status' }, message);
    document.body.append(toast);
    setTimeout(() => toast.remove(), DURATION_MS);
  },
};
