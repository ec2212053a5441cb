/** Lets a keyboard's digits and Backspace press the PIN pad. */
export function typeDigitsOnPinPad(): void {
  addEventListener('keydown', ({ key, target }) => {
    const label = key === 'Backspace' ? 'Delete digit' : /^\d$/.exec(key)?.[0];
    if (!label || (target instanceof Element && target.matches('input, textarea, select'))) return;
    const keys = document.querySelectorAll<HTMLElement>(`.phone [aria-label="${label}"]`);
    [...keys].find((button) => button.checkVisibility() && !button.closest('[inert]'))?.click();
  });
}
