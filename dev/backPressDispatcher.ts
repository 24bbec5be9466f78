/** Reproduces BackHandler: the newest handler runs first, until one returns true. */
export function createBackPressDispatcher() {
  let handlers: (() => boolean)[] = [];
  return {
    subscribeToBackPress(handler: () => boolean) {
      handlers = [handler, ...handlers];
      return () => void (handlers = handlers.filter((candidate) => candidate !== handler));
    },
    pressBack: () => handlers.some((handler) => handler()),
  };
}
