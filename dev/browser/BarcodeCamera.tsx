import { useState, type CSSProperties } from 'react';

import type { BarcodeCameraProps } from '../../src/adapters/BarcodeScanner';
import { SAMPLE_BARCODES } from '../samples/barcodes';

const panelStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  gridTemplateColumns: '112px 112px',
  placeContent: 'center',
  gap: 8,
  colorScheme: 'dark',
};
const buttonStyle: CSSProperties = { minHeight: 32 };

/** expo-camera downloads its barcode decoder in a browser, so the payload is pasted instead. */
export function BrowserBarcodeCamera({ barcodeKind, onScan }: BarcodeCameraProps) {
  const [payload, setPayload] = useState('');
  return (
    <div style={panelStyle}>
      <textarea
        aria-label="Barcode payload"
        placeholder="Barcode payload"
        value={payload}
        onChange={({ target }) => setPayload(target.value)}
        style={{ gridColumn: 'span 2', resize: 'none' }}
      />
      <button style={buttonStyle} onClick={() => onScan(payload)}>
        Scan payload
      </button>
      <button style={buttonStyle} onClick={() => onScan(SAMPLE_BARCODES[barcodeKind])}>
        Scan sample
      </button>
    </div>
  );
}
