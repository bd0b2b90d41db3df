import { useEffect, useEffectEvent } from 'react';

export function useKeyPresses(onKeyPress: (key: string) => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => onKeyPress(event.key));
  useEffect(() => {
    const controller = new AbortController();
    // Capturing, because text fields stop their key events from bubbling.
    window.addEventListener('keydown', (event) => handleKeyDown(event), { capture: true, signal: controller.signal });
    return () => controller.abort();
  }, []);
}
