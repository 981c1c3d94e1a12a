import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../../theme/spacing';

interface ChoiceSheetProps<Value extends string> extends SheetProps {
  value: Value;
  values: readonly Value[];
  labels: Record<Value, string>;
  onChange: (value: Value) => void;
}

/** A sheet of radio buttons, with `children` below them. */
export function ChoiceSheet<Value extends string>({
  value,
  values,
  labels,
  onChange,
  children,
  ...sheetProps
}: PropsWithChildren<ChoiceSheetProps<Value>>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {values.map((choice) => {
          const isSelected = choice === value;
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-label={labels[choice]}
              aria-checked={isSelected}
              onPress={() => onChange(choice)}
              style={styles.row}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                color={isSelected ? 'onPrimaryContainer' : 'hint'}
              />
              <Text variant="bodyMedium">{labels[choice]}</Text>
            </Touchable>
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
