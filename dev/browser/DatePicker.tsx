import type { CSSProperties } from 'react';

import type { DatePickerProps } from '../../src/adapters/DatePicker';

const inputStyle: CSSProperties = {
  marginBottom: 16,
  padding: 12,
  border: '1px solid GrayText',
  borderRadius: 10,
  font: '17px system-ui',
};

export function BrowserDatePicker(props: DatePickerProps) {
  return props.renderSheet(
    <input
      type="date"
      aria-label="Date"
      lang={props.locale}
      required
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={props.isoDate}
      onChange={({ target }) => {
        if (target.validity.valid) props.onChange(target.value);
      }}
      style={{ ...inputStyle, colorScheme: props.colorScheme, outlineColor: props.accentColor }}
    />,
  );
}
