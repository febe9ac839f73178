export function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows a dialog in place of one of the phone's, and resolves to the chosen button's label. */
export function showSystemDialog({ title, content = [], buttonLabels = ['Close'] }) {
  const buttons = buttonLabels.map((label) => createElement('button', { value: label }, [label]));
  const dialog = createElement(
    'dialog',
    { ariaLabel: title, style: 'width:260px;border:0;border-radius:16px;font:15px system-ui' },
    [
      createElement(
        'form',
        { method: 'dialog', style: 'display:grid;gap:12px;overflow-wrap:anywhere' },
        [createElement('strong', {}, [title]), ...content, ...buttons],
      ),
    ],
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
