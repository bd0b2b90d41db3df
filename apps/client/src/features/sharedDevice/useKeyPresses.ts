/** Phones and tablets type on the screen, so there are no key presses to report. */
export const useKeyPresses: (onKeyPress: (key: string) => void) => void = () => {};
