import type { Dialogs } from '../../src/services/types';

interface DialogButton {
  label: string;
  style: 'cancel' | 'default' | 'destructive';
}

const STYLE_SHEET = `
  .ios-alert {
    width: 270px; padding: 19px 0 0; border: 0; border-radius: 14px; outline: 0;
    color-scheme: light dark; background: light-dark(#f2f2f2, #252525);
    color: light-dark(#000, #fff); text-align: center;
    font: 13px/18px -apple-system, system-ui, sans-serif;
  }
  .ios-alert::backdrop { background: rgb(0 0 0 / 35%); }
  .ios-alert h2 { margin: 0 16px 3px; font-size: 17px; line-height: 22px; font-weight: 600; }
  .ios-alert p { margin: 0 16px; white-space: pre-line; }
  .ios-alert footer {
    display: flex; flex-wrap: wrap; gap: 1px; margin-top: 18px; padding-top: 1px;
    background: light-dark(#d0d0d3, #3f3f42);
  }
  .ios-alert button {
    flex: 1; min-width: max-content; min-height: 44px; border: 0; outline: 0; cursor: pointer;
    background: light-dark(#f2f2f2, #252525); color: light-dark(#007aff, #0a84ff);
    font: inherit; font-size: 17px;
  }
  .ios-alert button:active { background: light-dark(#dcdcde, #3a3a3c); }
  .ios-alert .default { font-weight: 600; }
  .ios-alert .destructive { color: light-dark(#ff3b30, #ff453a); }
`;

function createTextElement(tagName: string, text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}

/** Resolves to the style of the chosen button. Escape counts as `cancel`. */
function showDialog(
  { title, message = '' }: { title: string; message?: string },
  buttons: DialogButton[],
): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.className = 'ios-alert';
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;

  const footer = document.createElement('footer');
  for (const { label, style } of buttons) {
    const button = createTextElement('button', label);
    button.className = style;
    button.onclick = () => dialog.close(style);
    footer.append(button);
  }
  dialog.append(createTextElement('h2', title), createTextElement('p', message), footer);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue || 'cancel');
    };
  });
}

/** `Alert.alert` does nothing in a browser, so this draws the iOS alert in the page. */
export function createBrowserDialogs(): Dialogs {
  document.head.append(createTextElement('style', STYLE_SHEET));

  return {
    async alert(options) {
      await showDialog(options, [{ label: options.dismissLabel, style: 'default' }]);
    },
    async confirm(options) {
      const chosenStyle = await showDialog(options, [
        { label: options.cancelLabel, style: 'cancel' },
        { label: options.confirmLabel, style: options.isDestructive ? 'destructive' : 'default' },
      ]);
      return chosenStyle !== 'cancel';
    },
  };
}
