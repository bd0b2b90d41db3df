/** Phones draw toasts natively, outside the component tree. */
export function ToastHost(): null {
  return null;
}
