import type { paywall as englishPaywall } from '../en/paywall';

export const paywall: typeof englishPaywall = {
  title: 'Signover Pro',
  freePdfsLeft: (count, limit) =>
    `${count === 1 ? 'Queda' : 'Quedan'} ${count} de ${limit} PDF gratis`,
  dealSaved: 'Tu venta queda guardada aunque cierres esto.',
  benefits: {
    unlimited: 'Contratos de compraventa ilimitados',
    offline: 'Sigue funcionando sin señal',
    sharing: 'Comparte gratis tus PDF, con o sin Pro',
  },
  plansLabel: 'Planes',
  plans: {
    yearly: {
      name: 'Anual',
      price: (priceText) => `${priceText} / año`,
      subscribe: (priceText) => `Suscribirse por ${priceText} al año`,
    },
    monthly: {
      name: 'Mensual',
      price: (priceText) => `${priceText} / mes`,
      subscribe: (priceText) => `Suscribirse por ${priceText} al mes`,
    },
  },
  savings: (percent) => `Ahorra ${percent}%`,
  loadingPrices: 'Consultando los precios en la tienda…',
  subscribe: 'Suscribirse',
  purchasing: 'Esperando a la tienda…',
  retry: 'Reintentar',
  restore: 'Restaurar compras',
  restored: 'Se restauró Signover Pro',
  renewalTerms: 'Se renueva automáticamente hasta que canceles en tu cuenta de la tienda.',
  terms: 'Términos',
  privacy: 'Privacidad',
  proActive: 'Tu suscripción está activa',
  manageHint:
    'Cambia o cancela tu plan en tu cuenta de la tienda. Tus ventas y tus PDF siguen en este teléfono.',
  manage: 'Administrar suscripción',
  manageFailed: 'No se pudo abrir tu cuenta. Ábrela desde la app de la tienda.',
  done: 'Listo',
  notices: {
    unreachable: {
      title: 'No se pudo conectar con la tienda',
      message:
        'Para suscribirte o restaurar necesitas señal. Revisa tu conexión y vuelve a intentarlo.',
    },
    timeout: {
      title: 'La tienda está tardando demasiado',
      message: 'Si llega a completarse, Pro se activa solo. Si no, vuelve a intentarlo.',
    },
    purchaseRefused: {
      title: 'No se completó la compra',
      message: 'Revisa el método de pago de tu cuenta de la tienda y vuelve a intentarlo.',
    },
    purchaseCanceled: { title: 'Compra cancelada', message: 'No se hizo ningún cobro.' },
    pending: {
      title: 'Esperando la aprobación',
      message: 'Pro se activa solo cuando se apruebe el pago. Puedes cerrar esta pantalla.',
    },
    expired: {
      title: 'Esa suscripción venció',
      message: 'Suscríbete de nuevo para recuperar Pro.',
    },
    nothingToRestore: {
      title: 'No hay nada que restaurar',
      message: 'Esta cuenta de la tienda no tiene una suscripción activa a Signover Pro.',
    },
    restoreRefused: {
      title: 'No se pudieron restaurar las compras',
      message: 'Revisa que hayas iniciado sesión en la tienda y vuelve a intentarlo.',
    },
    failed: {
      title: 'No se pudo activar Pro',
      message: 'Si ya pagaste, toca Restaurar compras. No se cobra dos veces.',
    },
  },
  freeLimit: {
    title: 'No quedan PDF gratis',
    message:
      'Puedes llenar y firmar esta venta, pero su PDF requiere Pro. Suscríbete mientras tengas señal.',
    action: 'Ver planes Pro',
  },
};
