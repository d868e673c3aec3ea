/** A phone's back button reaches a dialog through its `Modal`. */
export const useBrowserBack: (onBack: () => void) => void = () => undefined;
