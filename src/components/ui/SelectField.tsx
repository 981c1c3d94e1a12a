import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { useColors } from '../../hooks/useColors';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SelectFieldProps<Value> extends FieldFrameProps {
  value: Value;
  options: SelectOption<Value>[];
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

/**
 * iOS's picker is an inline wheel, so it opens in a sheet. Android's opens its own dialog, so it
 * lies, transparent, over the field.
 */
export function SelectField<Value extends string>({
  label,
  tag,
  message,
  value,
  options,
  onChange,
  accessibilityLabel = label,
}: SelectFieldProps<Value>) {
  const colors = useColors();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const hasSheet = Platform.OS === 'ios';

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  const box = (
    <FieldBox isPlaceholder={value === ''} text={selectedOption?.label ?? ''} icon="chevron-down" />
  );
  const picker = (
    <Picker
      accessibilityLabel={accessibilityLabel}
      prompt={accessibilityLabel}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.onSurface }}
      style={!hasSheet && styles.overlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} tag={tag} message={message}>
      {hasSheet ? (
        <>
          <Touchable
            aria-label={accessibilityLabel}
            aria-valuetext={selectedOption?.label}
            onPress={openSheet}
          >
            {box}
          </Touchable>
          <Sheet
            isVisible={isSheetVisible}
            title={accessibilityLabel}
            onDismiss={() => setIsSheetVisible(false)}
          >
            {picker}
          </Sheet>
        </>
      ) : (
        <View>
          {box}
          {picker}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: 'transparent',
  },
});
