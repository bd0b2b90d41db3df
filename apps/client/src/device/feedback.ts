export interface Feedback {
  /** Android shows one line and iOS cuts long text, so an error also appears inline. */
  showToast(message: string, kind: 'success' | 'error'): void;
  playHaptic(kind: 'tap' | 'success'): void;
}
