import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Billing } from './billing';
import { createAppleBilling } from './storeBillingApple';
import { createGoogleBilling } from './storeBillingGoogle';
import type { PlayBillingModule } from '../../modules/store-billing/playBilling';
import type { StoreKitModule } from '../../modules/store-billing/storeKit';

const NATIVE_MODULE_NAME = 'StoreBilling';

export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppleBilling(requireNativeModule<StoreKitModule>(NATIVE_MODULE_NAME))
    : createGoogleBilling(requireNativeModule<PlayBillingModule>(NATIVE_MODULE_NAME));
}
