import type { DOMProps } from 'expo/dom';
import { type ReactNode, useDeferredValue } from 'react';

/** What a DOM component takes. It draws nothing until it is `ready`. */
export type DomProps<Props> = { dom?: DOMProps } & ({ ready: false } | ({ ready: true } & Props));

interface DomViewProps<Props> {
  as: (props: DomProps<Props>) => ReactNode;
  props: NoInfer<Props>;
  dom: DOMProps;
}

/**
 * The only way to show an Expo DOM component. A phone's web view pastes its first props into a script, where text
 * could run. So the first render has none, and they follow as a message.
 */
export function DomView<Props>({ as: Component, props, dom }: DomViewProps<Props>) {
  const ready = useDeferredValue(true, false);
  return ready ? <Component {...props} ready dom={dom} /> : <Component ready={false} dom={dom} />;
}
