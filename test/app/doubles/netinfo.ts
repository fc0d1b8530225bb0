const listeners = new Set();
let state;

/** Moves the phone to 'wifi', 'cellular' or 'none'. */
export function setNetwork(type) {
  state = { type, isConnected: type !== 'none', isInternetReachable: type !== 'none' };
  listeners.forEach((listener) => listener(state));
}

setNetwork('wifi');

export const NetInfoStateType = { wifi: 'wifi', cellular: 'cellular', none: 'none' };

export default {
  // As the library does, configuring drops the listeners that came before it.
  configure: jest.fn(() => listeners.clear()),
  refresh: async () => state,
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
