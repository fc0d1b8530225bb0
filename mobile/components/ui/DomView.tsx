import type { DOMProps } from 'expo/dom';
import { type ReactNode, useDeferredValue, useState } from 'react';

/** What a DOM component takes. It draws nothing until it is `ready`. */
export type DomProps<Props> = { dom?: DOMProps } & ({ ready: false } | ({ ready: true } & Props));

interface DomViewProps<Props> {
  as: (props: DomProps<Props>) => ReactNode;
  props: NoInfer<Props>;
  dom: DOMProps;
}

/**
 * A phone's web view pastes its first props into a script, where text could run. So the first render has none,
 * and they follow as a message.
 */
function FreshView<Props>({ as: Component, props, dom }: DomViewProps<Props>) {
  const ready = useDeferredValue(true, false);
  return ready ? <Component {...props} ready dom={dom} /> : <Component ready={false} dom={dom} />;
}

/** The only way to show an Expo DOM component. */
export function DomView<Props>({ dom, ...view }: DomViewProps<Props>) {
  const [crashes, setCrashes] = useState(0);
  // When the system ends a web view's process, Expo reloads it. Android's is dead by then, and must be replaced.
  const onRenderProcessGone = () => setCrashes(crashes + 1);
  return <FreshView<Props> key={crashes} {...view} dom={{ ...dom, onRenderProcessGone }} />;
}
