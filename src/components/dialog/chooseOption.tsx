import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/metrics';

import { Button } from '../Button';
import { Icon } from '../Icon';
import type { IconName } from '../iconSymbols';
import { ListRow } from '../ListRow';
import { DialogBody } from './DialogBody';
import { openDialog } from './DialogHost';

export type MenuOption<Value> = {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
};

/** Shows a menu. Resolves with the chosen value, or with null when dismissed. */
export function chooseOption<Value>(
  title: string,
  options: readonly MenuOption<Value>[],
): Promise<Value | null> {
  return openDialog<Value>((close) => (
    <DialogBody
      title={title}
      actions={<Button variant="plain" label="Cancel" onPress={() => close(null)} />}
    >
      <View style={styles.options}>
        {options.map((option, index) => (
          <ListRow
            key={index}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            iconColor={option.isDestructive ? 'danger' : 'accent'}
            titleColor={option.isDestructive ? 'danger' : 'text'}
            accessory={option.isSelected ? <Icon name="check" /> : null}
            onPress={() => close(option.value)}
          />
        ))}
      </View>
    </DialogBody>
  ));
}

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.lg } });
