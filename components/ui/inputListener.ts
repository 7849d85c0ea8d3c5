import { noop } from 'es-toolkit';
import { createContext, use } from 'react';

export const InputListenerContext = createContext(noop);

/** Every control calls this when the member taps it, types in it or drags it. */
export function useInputListener(): () => void {
  return use(InputListenerContext);
}
