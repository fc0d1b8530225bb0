import { createContext, Fragment, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ErrorNotice } from './Notice';

type Actions = Record<string, ReactNode>;

const ActionsContext = createContext<Actions>({});
const ChangeActionsContext = createContext<((change: (actions: Actions) => Actions) => void) | null>(null);

/** Carries a sheet's actions from wherever its content declares them to its foot. */
export function SheetActionsProvider({ children }: { children: ReactNode }) {
  const [actions, changeActions] = useState<Actions>({});
  return (
    <ChangeActionsContext value={changeActions}>
      <ActionsContext value={actions}>{children}</ActionsContext>
    </ChangeActionsContext>
  );
}

/** A form's buttons, under the reason why they last failed. In a sheet they stay in view while the rest scrolls. */
export function SheetActions({ error, children }: { error?: unknown; children: ReactNode }) {
  const changeActions = use(ChangeActionsContext);
  const id = useId();
  const content = (
    <>
      <ErrorNotice error={error} />
      <View className="gap-2">{children}</View>
    </>
  );

  useLayoutEffect(() => {
    changeActions?.((actions) => ({ ...actions, [id]: content }));
  });
  useLayoutEffect(() => () => changeActions?.(({ [id]: _gone, ...others }) => others), [changeActions, id]);

  return changeActions ? null : content;
}

/** The foot of a sheet. `inset` keeps it, or without actions the content, clear of the home bar. */
export function SheetFoot({ inset = 0 }: { inset?: number }) {
  const actions = Object.entries(use(ActionsContext));
  const { height } = useWindowDimensions();
  return (
    <View className="bg-card" style={{ paddingBottom: inset }}>
      {actions.length > 0 && (
        // Very large text must leave room for the rest.
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ maxHeight: height / 2 }}
        >
          <View className="gap-3 border-t border-line px-5 pb-4 pt-3">
            {actions.map(([id, content]) => (
              <Fragment key={id}>{content}</Fragment>
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
