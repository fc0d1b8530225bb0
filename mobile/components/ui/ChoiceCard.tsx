import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';

type ChoiceProps = Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'icon' | 'leading' | 'disabled'> & {
  chosen: boolean;
  onPress: () => void;
  /** One of several that may be chosen together. */
  multiple?: boolean;
};

/** `action` is an icon button before the tick. It lies over the row, since one control can't hold another. */
export function ChoiceRow({ chosen, multiple, action, ...row }: ChoiceProps & { action?: ReactNode }) {
  return (
    <View>
      <Row
        {...row}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={chosen}
        trailing={
          <>
            {action && <View className="w-11" />}
            <Icon as={chosen ? CircleCheck : Circle} tone={chosen ? 'accent' : 'field'} size={22} />
          </>
        }
      />
      {action && <View className="absolute inset-y-0 right-14 justify-center">{action}</View>}
    </View>
  );
}

/** A choice that reveals its fields when it is made. */
export function ChoiceCard({ children, ...choice }: ChoiceProps & { children?: ReactNode }) {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border-2 bg-card',
        choice.chosen ? 'border-gold' : 'border-line',
      )}
    >
      <ChoiceRow {...choice} />
      {choice.chosen && children ? <View className="gap-4 px-4 pb-4">{children}</View> : null}
    </View>
  );
}
