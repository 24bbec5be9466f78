import {
  applyKey,
  createKeypadState,
  evaluateExpression,
  type KeypadKey,
  type KeypadResult,
  type KeypadState,
} from '../../domain/keypad';

export interface KeypadStore {
  getState: () => KeypadState;
  getResult: () => KeypadResult;
  isDirty: () => boolean;
  pressKey: (key: KeypadKey) => void;
  subscribe: (listener: () => void) => () => void;
}

/** Holds the amount outside Formik, so that a key press re-renders only its subscribers. */
export function createKeypadStore(initialAmount: number | null, decimalCount: number): KeypadStore {
  const initialState = createKeypadState(initialAmount, decimalCount);
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    getResult: () => evaluateExpression(state.expression, decimalCount),
    isDirty: () => state.expression !== initialState.expression,
    pressKey(key) {
      state = applyKey(state, key, decimalCount);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
