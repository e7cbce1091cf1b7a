import type { ConfirmOptions } from '@takeout/mobile/src/services/interaction';
import { createElement } from './create-element';

/** Opens a dialog like the system alert, with an optional `input` that must be valid to confirm. */
export function openDialog(
  options: ConfirmOptions,
  onClose: (isConfirmed: boolean) => void,
  input?: HTMLInputElement,
): HTMLDialogElement {
  const { title, message = '', confirmLabel, cancelLabel, isDestructive } = options;
  const dialog = createElement('dialog', { role: 'alertdialog', ariaLabel: title });
  const form = createElement(
    'form',
    { method: 'dialog' },
    createElement('h2', {}, title),
    input ?? createElement('p', {}, message),
    createElement('button', { type: 'button', onclick: () => dialog.close() }, cancelLabel),
    createElement(
      'button',
      { value: 'confirm', className: isDestructive ? 'destructive' : '' },
      confirmLabel,
    ),
  );
  dialog.append(form);
  dialog.onclose = () => {
    dialog.remove();
    onClose(dialog.returnValue === 'confirm');
  };
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}
