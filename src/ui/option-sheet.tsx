import type { ReactElement } from 'react';
import { Group } from './group';
import { Icon } from './icon';
import type { IconName } from './icons';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Disables the option and replaces `description`. */
  disabledReason?: string;
}

export interface OptionRequest<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** When defined, the options have the role radio and the one with this value is checked. */
  selectedValue?: Value;
}

/** A menu or a picker. Not virtualized: use a fixed `Sheet` with a `List` for unbounded options. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onClose,
}: OptionRequest<Value> & { onClose: (value?: Value) => void }): ReactElement {
  const isPicker = selectedValue !== undefined;
  return (
    <Sheet title={title} onClose={() => onClose()}>
      <Group>
        {options.map((option, index) => {
          const isSelected = isPicker && option.value === selectedValue;
          return (
            <ListRow
              key={index}
              title={option.label}
              titleVariant={isSelected ? 'heading' : 'body'}
              subtitle={option.disabledReason ?? option.description}
              icon={option.icon}
              color={option.isDestructive ? 'danger' : undefined}
              role={isPicker ? 'radio' : 'button'}
              isChecked={isPicker ? isSelected : undefined}
              isDisabled={option.disabledReason !== undefined}
              hasChevron={false}
              trailing={isSelected && <Icon name="check" color="accent" />}
              onPress={() => onClose(option.value)}
            />
          );
        })}
      </Group>
    </Sheet>
  );
}
