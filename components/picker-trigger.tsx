import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, TYPOGRAPHY } from '@/constants/theme';

import { BottomSheet } from './bottom-sheet';
import type { Option } from './option-selector';
import { createStylesHook } from './theme';
import { Touchable } from './touchable';

const PLACEHOLDER_VALUE = '';

export type PickerTriggerProps<T extends string> = {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  /** The item that is shown while `value` is undefined. */
  placeholder?: string;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

type PlatformPickerProps = Pick<
  PickerTriggerProps<string>,
  'label' | 'options' | 'onChange' | 'style' | 'children'
> & { value: string };

function renderItems(options: Option<string>[]): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** iOS: a wheel in a bottom sheet. The value changes on Done, not as the wheel passes each item. */
function WheelPicker(props: PlatformPickerProps): ReactElement {
  const { label, options, value, onChange, style, children } = props;
  const styles = useStyles();
  const [wheelValue, setWheelValue] = useState<string | null>(null);

  function openSheet(): void {
    Keyboard.dismiss();
    setWheelValue(value);
  }

  function confirmValue(confirmedValue: string): void {
    setWheelValue(null);
    onChange(confirmedValue);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        onPress={openSheet}
        style={style}
      >
        {children}
      </Touchable>
      {wheelValue !== null && (
        <BottomSheet
          title={label}
          actionLabel="Done"
          onAction={() => confirmValue(wheelValue)}
          onDismiss={() => setWheelValue(null)}
        >
          <Picker
            selectedValue={wheelValue}
            onValueChange={(itemValue) => setWheelValue(itemValue)}
            itemStyle={styles.wheelItem}
          >
            {renderItems(options)}
          </Picker>
        </BottomSheet>
      )}
    </>
  );
}

/** Android: an invisible picker covers `children`, so that a tap opens the native dialog. */
function DialogPicker(props: PlatformPickerProps): ReactElement {
  const { label, options, value, onChange, style, children } = props;
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={[styles.target, style]}>
        {children}
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={onChange}
        style={styles.overlay}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** Makes `children` open the platform's picker. */
export function PickerTrigger<T extends string>({
  options,
  value,
  placeholder = '',
  onChange,
  ...props
}: PickerTriggerProps<T>): ReactElement {
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

  function handleChange(itemValue: string): void {
    const option = options.find((candidate) => candidate.value === itemValue);
    if (option && option.value !== value) onChange(option.value);
  }

  // The placeholder must be a real item, because the picker shows its first item for an unmatched value.
  const items =
    value === undefined ? [{ value: PLACEHOLDER_VALUE, label: placeholder }, ...options] : options;
  return (
    <PlatformPicker options={items} value={value ?? PLACEHOLDER_VALUE} onChange={handleChange} {...props} />
  );
}

const useStyles = createStylesHook((colors) => ({
  wheelItem: { color: colors.text, fontSize: TYPOGRAPHY.sectionHeading.fontSize },
  target: { minHeight: SIZES.touchTarget },
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
}));
