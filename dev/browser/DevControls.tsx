import { createPortal } from 'react-dom';

import { parseBillingOutcome, useDevSettings } from './devSettings';
import { reloadWithSampleDeals } from './sampleDealsRequest';
import { FAKE_BILLING_OUTCOMES } from '../fakeBilling';

/** Rendered outside the app's root. public/index.html holds its styles. */
export function DevControls() {
  const { billingOutcome, isCameraDenied } = useDevSettings();
  return createPortal(
    <aside id="dev-controls" aria-label="Dev controls">
      <strong>Dev controls</strong>
      <label>
        Fake store{' '}
        <select
          value={billingOutcome}
          onChange={({ target }) =>
            useDevSettings.setState({ billingOutcome: parseBillingOutcome(target.value) })
          }
        >
          {FAKE_BILLING_OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          checked={isCameraDenied}
          onChange={({ target }) => useDevSettings.setState({ isCameraDenied: target.checked })}
        />{' '}
        Deny camera
      </label>
      <button onClick={reloadWithSampleDeals}>Load sample deals</button>
    </aside>,
    document.body,
  );
}
