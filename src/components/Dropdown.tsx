import { useState, type ReactElement } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/src/theme/metrics';
import { textStyles } from '@/src/theme/typography';
import { createThemedStyles } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type DropdownOption<Value> = { value: Value; label: string; isLocked?: boolean };

type DropdownProps<Value> = {
  label: string;
  options: readonly DropdownOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The open list overlaps what follows, so the parent view needs a higher `zIndex` than that. */
  style?: StyleProp<ViewStyle>;
};

export function Dropdown<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: DropdownProps<Value>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function renderOption(option: DropdownOption<Value>): ReactElement {
    return (
      <Touchable
        role="menuitem"
        aria-label={option.isLocked ? `${option.label}, Full version` : option.label}
        style={styles.option}
        onPress={() => {
          setIsOpen(false);
          onChange(option.value);
        }}
      >
        <Text variant="message" maxFontSizeMultiplier={1.4}>
          {option.label}
        </Text>
        {option.isLocked && <Icon name="lock" size={16} color="secondaryText" />}
        {option.value === value && <Icon name="check" size={16} />}
      </Touchable>
    );
  }

  return (
    <DropDownPicker<Value>
      open={isOpen}
      setOpen={setIsOpen}
      items={[...options]}
      value={value}
      // renderOption reports the choice, because a locked one must not become the value.
      setValue={() => {}}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={options.length * MIN_TOUCH_SIZE + spacing.xs}
      closeOnBackPressed={Platform.OS === 'android'}
      props={{
        // The picker's TouchableOpacity does not forward `role`.
        accessibilityRole: 'button',
        'aria-label': `${label}: ${selectedLabel}`,
        'aria-expanded': isOpen,
      }}
      labelProps={{ numberOfLines: 1, maxFontSizeMultiplier: 1.4 }}
      renderListItem={({ item }) => renderOption(item as DropdownOption<Value>)}
      ArrowDownIconComponent={() => <Icon name="chevronDown" size={18} color="text" />}
      ArrowUpIconComponent={() => <Icon name="chevronUp" size={18} color="text" />}
      containerStyle={style}
      style={styles.field}
      textStyle={styles.text}
      dropDownContainerStyle={styles.list}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    borderRadius: radii.pill,
    backgroundColor: palette.field,
  },
  text: { ...textStyles.label, color: palette.text },
  list: {
    borderWidth: 0,
    borderRadius: radii.pill,
    backgroundColor: palette.field,
    boxShadow: '0 12px 24px rgba(0, 0, 0, 0.3)',
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
}));
