import type { SystemDialog } from '../fakes/dialogs';

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Shows what a system dialog would receive, and resolves with the button that is pressed. */
export function presentDialog({ title, details, choices }: SystemDialog): Promise<string> {
  return new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = title;
    dialog.append(createTextElement('h2', title));
    for (const [name, value] of Object.entries(details)) {
      if (value.length === 0) continue;
      dialog.append(createTextElement('h3', Array.isArray(value) ? `${name} (${value.length})` : name));
      dialog.append(createTextElement('p', Array.isArray(value) ? value.join(', ') : value));
    }
    for (const choice of choices) {
      const button = dialog.appendChild(createTextElement('button', choice));
      button.addEventListener('click', () => {
        dialog.remove();
        resolve(choice);
      });
    }
    dialog.addEventListener('cancel', (event) => event.preventDefault());
    document.body.appendChild(dialog).showModal();
  });
}
