import { Picker } from '@react-native-picker/picker';
import { useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { useColors } from '../../hooks/useColors';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value> {
  value: Value;
  options: SelectOption<Value>[];
  onChange: (value: Value) => void;
}

/** `children` is the closed field. `spokenLabel` has the title and the selected option. */
type PlatformSelectProps<Value> = PropsWithChildren<
  SelectProps<Value> & { title: string; spokenLabel: string }
>;

function renderItems(options: SelectOption<string>[]) {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

/**
 * Holds its own selection. A portal delivers new props one commit late, and the picker would
 * meanwhile turn the wheel back to the previous value.
 */
function Wheel<Value extends string>({ value, options, onChange }: SelectProps<Value>) {
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);

  function selectValue(newValue: Value) {
    setSelectedValue(newValue);
    onChange(newValue);
  }

  return (
    <Picker
      selectedValue={selectedValue}
      onValueChange={selectValue}
      itemStyle={{ color: colors.onSurface }}
    >
      {renderItems(options)}
    </Picker>
  );
}

/** The iOS picker is an inline wheel, so it opens in a sheet. */
function SheetSelect<Value extends string>({
  title,
  spokenLabel,
  children,
  ...selectProps
}: PlatformSelectProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable aria-label={spokenLabel} onPress={() => setIsSheetVisible(true)}>
        {children}
      </Touchable>
      <Sheet isVisible={isSheetVisible} title={title} onDismiss={() => setIsSheetVisible(false)}>
        <Wheel {...selectProps} />
      </Sheet>
    </>
  );
}

/** The Android picker opens its own dialog, so it lies, transparent, over the field. */
function DialogSelect<Value extends string>({
  title,
  spokenLabel,
  value,
  options,
  onChange,
  children,
}: PlatformSelectProps<Value>) {
  return (
    <View>
      {children}
      <Picker
        accessibilityLabel={spokenLabel}
        prompt={title}
        selectedValue={value}
        onValueChange={(newValue) => onChange(newValue)}
        style={styles.transparentPicker}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

export function SelectField<Value extends string>({
  label,
  tag,
  message,
  accessibilityLabel = label,
  ...selectProps
}: SelectProps<Value> & FieldFrameProps & { accessibilityLabel?: string }) {
  const { value, options } = selectProps;
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  const PlatformSelect = Platform.OS === 'ios' ? SheetSelect : DialogSelect;
  return (
    <FieldFrame label={label} tag={tag} message={message}>
      <PlatformSelect
        title={accessibilityLabel}
        spokenLabel={`${accessibilityLabel}, ${valueText}`}
        {...selectProps}
      >
        <FieldBox isPlaceholder={value === ''} text={valueText} icon="chevron-down" />
      </PlatformSelect>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
