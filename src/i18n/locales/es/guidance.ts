import type { guidance as englishGuidance } from '../en/guidance';

export const guidance: typeof englishGuidance = {
  cautionsTitle: 'Antes de firmar',
  nextStepsTitle: 'Próximos pasos',
  confirmWithDmv: 'Las reglas cambian. Confirme con su DMV.',
  officialSource: (name) => `Fuente oficial: ${name}`,
  unofficialSource: (name) => `Fuente no oficial: ${name}`,
  openSourceFailed: 'No se pudo abrir el enlace',
  notaryPage: {
    label: 'Agregar página notarial',
    description: 'Para firmar con tinta ante un notario.',
    suggested: 'Sugerida',
  },
  titleNotarization: {
    title: 'El título puede requerir notario',
    rules: {
      required: 'No firme el título hasta estar ante un notario.',
      everySeller: 'Todos los vendedores firman el título ante un notario.',
      notarizedOrVerified: 'Su firma en el título debe certificarse ante notario o verificarse.',
      notaryOrDeputyClerk: 'Firme el título ante un notario o un secretario adjunto del tribunal.',
      olderTitles:
        'Un título antiguo con espacio para notario lo requiere, salvo que se adjunte el formulario DR 2445.',
      buyerApplication:
        'La solicitud de título del comprador requiere un notario o un agente de licencias.',
    },
  },
  billOfSaleNotarization: {
    title: 'La carta de venta puede requerir notario',
    rules: {
      countyFormOrOutOfStatePurchase:
        'Se aplica a los formularios de algunos condados y a los vehículos comprados en otro estado.',
      dependsOnCounty: 'Depende del condado.',
      electronicTitle: 'Se aplica al formulario 718, para un título electrónico.',
      formHasNotaryOrCountySection:
        'El formulario estatal tiene una sección para un notario o un funcionario del condado.',
      formHasNotarySection: 'El formulario estatal tiene una sección para el notario.',
      importedVehicle: 'Se aplica a los vehículos importados.',
      incompleteAssignment:
        'Se aplica cuando al traspaso del título le faltan la fecha, el precio o las firmas.',
      lienOrNoTitle:
        'Se aplica cuando un acreedor tiene el título o el vehículo viene de un lugar que no emite títulos.',
      noTitleFromOriginState:
        'Se aplica cuando el vehículo viene de un estado que no le emitió título.',
      priceBelowHalfValue:
        'Se aplica cuando el precio es menor al 50% del valor de préstamo en buen estado de la guía NADA.',
      rebuiltPartsOrOnRequest:
        'Se aplica a las piezas principales de un vehículo reconstruido o cuando lo pide el Departamento de Ingresos.',
      specialCases: 'Se aplica en casos especiales, como un título con fianza.',
      titleNotReleased:
        'Se aplica en Honolulu cuando el propietario registrado no ha cedido el título.',
      untitledVehicle: 'Se aplica a los vehículos sin título.',
    },
  },
  stateForm: {
    title: 'Este estado tiene su propio formulario',
    numberedTitle: (formNumber) => `Formulario estatal ${formNumber}`,
    scopes: {
      general: 'El DMV puede pedir la carta de venta del estado además de esta.',
      untitledVehicles: 'El estado tiene su propia carta de venta para vehículos sin título.',
      electronicTitles: 'El estado tiene su propia carta de venta para títulos electrónicos.',
      sample: 'El estado publica un modelo de carta de venta. Compárelo con esta.',
    },
  },
  asIsLimits: {
    disclaimerRestricted: {
      title: 'Las ventas "tal cual" tienen límites',
      detail: 'Un consumidor puede conservar derechos de garantía a pesar de esa cláusula.',
    },
    usedCarLemonLaw: {
      title: 'Ley limón para autos usados',
      detail: 'Un concesionario puede tener que dar garantía aunque venda "tal cual".',
    },
    unconfirmed: {
      title: 'Las ventas "tal cual" pueden tener límites',
      detail: 'Aquí un concesionario puede tener que dar garantía. Este dato no está confirmado.',
    },
    unconfirmedBuyHerePayHere: {
      title: 'Las ventas "tal cual" pueden tener límites',
      detail:
        'Un concesionario que financia sus propias ventas puede tener que dar garantía. Este dato no está confirmado.',
    },
  },
  signTitle: {
    title: 'Firme el traspaso del título',
    detail: 'Complete el traspaso en el título, con el millaje, y entrégueselo al comprador.',
  },
  plates: {
    sellerRemoves: {
      title: 'Retire sus placas',
      detail: 'Quítelas antes de que el comprador se lleve el vehículo.',
    },
    sellerMayRemove: {
      title: 'Decida qué hacer con sus placas',
      detail: 'Puede quitarlas antes de que el comprador se lleve el vehículo.',
    },
  },
  reportSale: {
    titleWithDueDate: (dueDate) => `Reporte la venta a más tardar el ${dueDate}`,
    titles: {
      immediate: 'Reporte la venta ahora',
      unknown: 'Reporte la venta',
      voluntary: 'Reporte la venta',
    },
    generalDetail: 'Pregunte en su DMV cómo reportar la venta y en qué plazo.',
    detailWithDayCount: (notice, dayCount) =>
      `Presente ${notice} dentro de los ${dayCount} días siguientes a la venta.`,
    details: {
      immediate: (notice) => `Presente ${notice} de inmediato.`,
      unknown: (notice) => `Presente ${notice}. Pregunte el plazo en su DMV.`,
      voluntary: (notice) => `Puede presentar ${notice} para dejar constancia.`,
    },
    noticeWithFormNumber: (notice, formNumber) => `${notice} (formulario ${formNumber})`,
    notices: {
      noticeOfSale: 'el aviso de venta',
      noticeOfTransfer: 'el aviso de traspaso',
      noticeOfVehicleSold: 'el aviso de vehículo vendido',
      noticeOfVehicleTransfer: 'el aviso de traspaso del vehículo',
      notificationOfSale: 'la notificación de venta',
      releaseOfLiability: 'la liberación de responsabilidad',
      reportOfSale: 'el reporte de venta',
      resaleNotification: 'la notificación de reventa del vehículo',
      sellerReportOfSale: 'el reporte de venta del vendedor',
      soldNotice: 'el aviso de venta',
      transferAndReleaseOfLiability: 'el aviso de traspaso y liberación de responsabilidad',
      transferNotification: 'la notificación de traspaso del vehículo',
      writtenNotice: 'un aviso por escrito',
      unnamed: 'un aviso de venta',
    },
  },
  checkTransfer: {
    title: 'Verifique el traspaso',
    detail: (dayCount) =>
      `Si el comprador no ha traspasado el título después de ${dayCount} días, puede reportarlo.`,
  },
  keepCopy: {
    title: 'Guarde una copia',
    detail: 'Guarde este PDF también fuera de este teléfono, con una foto del título firmado.',
    retention: (monthCount) => `Conserve un registro de la venta durante ${monthCount} meses.`,
  },
};
