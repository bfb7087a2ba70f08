/** The ids are those of `page/renderSteps.ts` and `page/renderPage.ts`. */
export function getElement<Type extends HTMLElement>(id: string): Type {
  const element = document.querySelector<Type>(`#${id}`);
  if (!element) throw new Error(`The page has no element with id "${id}"`);
  return element;
}

export function getInput(step: 'phone' | 'email' | 'code'): HTMLInputElement {
  return getElement(`${step}-input`);
}
