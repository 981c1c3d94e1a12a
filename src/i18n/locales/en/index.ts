import { backup } from './backup';
import { barcode } from './barcode';
import { common } from './common';
import { deal } from './deal';
import { detail } from './detail';
import { errors } from './errors';
import { form } from './form';
import { guidance } from './guidance';
import { home } from './home';
import { legal } from './legal';
import { paywall } from './paywall';
import { photo } from './photo';
import { preview } from './preview';
import { report } from './report';
import { review } from './review';
import { sale } from './sale';
import { scan } from './scan';
import { settings } from './settings';
import { signing } from './signing';

export const en = {
  backup,
  barcode,
  common,
  deal,
  detail,
  errors,
  form,
  guidance,
  home,
  legal,
  paywall,
  photo,
  preview,
  report,
  review,
  sale,
  scan,
  settings,
  signing,
};

export type Translations = typeof en;
