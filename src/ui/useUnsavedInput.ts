import { createContext, use, useEffect } from 'react';

/** Registers input that exists only in a component's state, and returns the function that unregisters it. */
type RegisterUnsavedInput = () => () => void;

export const UnsavedInputContext = createContext<RegisterUnsavedInput | null>(null);

/** While `hasUnsavedInput` is true, an expired session does not close the screen. */
export function useUnsavedInput(hasUnsavedInput: boolean): void {
  const registerUnsavedInput = use(UnsavedInputContext);
  useEffect(() => (hasUnsavedInput ? registerUnsavedInput?.() : undefined), [hasUnsavedInput, registerUnsavedInput]);
}
