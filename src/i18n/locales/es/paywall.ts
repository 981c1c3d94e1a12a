import type { paywall as englishPaywall } from '../en/paywall';

export const paywall: typeof englishPaywall = {
  title: 'Signover Pro',
  freePdfsLeft: (count, limit) =>
    `${count === 1 ? 'Queda' : 'Quedan'} ${count} de ${limit} PDF gratis`,
  dealSaved: 'Su venta queda guardada aunque cierre esto.',
  benefits: {
    unlimited: 'Cartas de venta ilimitadas',
    offline: 'Sigue funcionando sin señal',
    sharing: 'Comparta gratis sus PDF anteriores, con o sin Pro',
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
  savings: (percent) => `Ahorre ${percent}%`,
  loadingPrices: 'Consultando los precios en la tienda…',
  subscribe: 'Suscribirse',
  purchasing: 'Esperando a la tienda…',
  retry: 'Reintentar',
  restore: 'Restaurar compras',
  restored: 'Se restauró Signover Pro',
  renewalTerms: 'Se renueva automáticamente hasta que cancele en su cuenta de la tienda.',
  terms: 'Términos',
  privacy: 'Privacidad',
  proActive: 'Su suscripción está activa',
  manageHint:
    'Cambie o cancele su plan en su cuenta de la tienda. Sus ventas y sus PDF siguen en este teléfono.',
  manage: 'Administrar suscripción',
  manageFailed: 'No se pudo abrir su cuenta. Ábrala desde la app de la tienda.',
  done: 'Listo',
  notices: {
    unreachable: {
      title: 'No se pudo conectar con la tienda',
      message:
        'Para suscribirse o restaurar necesita señal. Revise su conexión y vuelva a intentarlo.',
    },
    timeout: {
      title: 'La tienda está tardando demasiado',
      message: 'Si llega a completarse, Pro se activa solo. Si no, vuelva a intentarlo.',
    },
    purchaseRefused: {
      title: 'No se completó la compra',
      message: 'Revise el método de pago de su cuenta de la tienda y vuelva a intentarlo.',
    },
    purchaseCanceled: { title: 'Compra cancelada', message: 'No se hizo ningún cobro.' },
    pending: {
      title: 'Esperando la aprobación',
      message:
        'Pro se activa automáticamente cuando se apruebe el pago. Puede cerrar esta pantalla.',
    },
    expired: {
      title: 'Esa suscripción venció',
      message: 'Suscríbase de nuevo para recuperar Pro.',
    },
    nothingToRestore: {
      title: 'No hay nada que restaurar',
      message: 'Esta cuenta de la tienda no tiene una suscripción activa a Signover Pro.',
    },
    restoreRefused: {
      title: 'No se pudieron restaurar las compras',
      message: 'Compruebe que haya iniciado sesión en la tienda y vuelva a intentarlo.',
    },
    failed: {
      title: 'No se pudo activar Pro',
      message: 'Si ya pagó, toque Restaurar compras. No se cobra dos veces.',
    },
  },
  freeLimit: {
    title: 'No quedan PDF gratis',
    message:
      'Puede llenar y firmar esta venta, pero su PDF requiere Pro. Suscríbase mientras tenga señal.',
    action: 'Ver planes Pro',
  },
};
