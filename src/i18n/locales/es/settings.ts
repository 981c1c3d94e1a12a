import type { settings as englishSettings } from '../en/settings';

export const settings: typeof englishSettings = {
  title: 'Ajustes',
  version: (version) => `Signover ${version}`,
  profile: 'Perfil del vendedor',
  profileEmpty: 'Escriba sus datos una vez y úselos con un toque',
  profileDealer: (dealerNo) => `Concesionario ${dealerNo}`,
  profileIntro: 'En cada venta, un toque completa el vendedor con este perfil.',
  profileBusiness: 'Negocio',
  profileBusinessHint:
    'Ambos se imprimen en la carta de venta. Con un número de concesionario se agrega la frase de la Guía del comprador de la FTC.',
  profileInvalid: 'Corrija el dato señalado y guarde.',
  proActive: 'Cartas de venta ilimitadas',
  restorePurchases: 'Restaurar compras',
  appearance: 'Apariencia',
  appearances: { system: 'Sistema', light: 'Clara', dark: 'Oscura' },
  language: 'Idioma',
  languages: { system: 'Sistema', en: 'English', es: 'Español' },
  languageNote: 'La carta de venta siempre está en inglés.',
  legal: 'Privacidad, términos y licencias',
  deleteAll: 'Eliminar todos los datos',
  deleteAllTitle: 'No se puede deshacer',
  deleteAllMessage:
    'Se borran de este teléfono todas las ventas, fotos, firmas y PDF, su perfil de vendedor y cualquier exportación o respaldo que la app aún conserve.',
  deleteAllKept:
    'Su suscripción y la cuenta de PDF gratis no cambian. Tampoco las copias que ya compartió.',
  deleteAllPrompt: (word) => `Escriba ${word} para confirmar`,
  deleteAllConfirm: 'Eliminar todo',
  deleteAllDone: 'Se eliminaron todos los datos',
};
