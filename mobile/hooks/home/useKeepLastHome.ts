/** Only a browser keeps a picture of Home. A phone app has its splash screen. */
export const useKeepLastHome: (shown: object | undefined) => void = () => undefined;
