import type { review as englishReview } from '../en/review';

export const review: typeof englishReview = {
  title: 'Revisar datos',
  filledCount: (count) => (count === 1 ? '1 dato leído' : `${count} datos leídos`),
  comparePhoto: 'Compare con la foto del título',
  vinMatches: (vehicleName) => `Corresponde a un ${vehicleName}`,
  vinDisagrees: (vehicleName) =>
    `Este VIN es de un ${vehicleName}. Revise el VIN, el año y la marca.`,
  vinPreStandard:
    'Los vehículos anteriores a 1981 pueden tener un VIN más corto, sin dígito de control.',
  bodyMissing:
    'La declaración federal del odómetro pide el tipo de carrocería. El PDF deja una línea en blanco.',
  unit: 'Unidad',
  noBrand: 'No se indica',
  brandNote: 'El comprador lo ve antes de firmar y se imprime en la carta de venta.',
  warnings: {
    vinCheckDigit: {
      title: 'El dígito de control del VIN no coincide',
      message:
        'Es probable que un carácter esté mal. Compárelo con el título o la placa del tablero.',
      fix: 'Corregir VIN',
      confirm: 'Dejarlo así',
    },
    vinRepaired: {
      title: 'Revise este VIN',
      message: 'Un carácter no se leía bien y se corrigió. Compare el VIN con el título.',
      fix: 'Corregir VIN',
      confirm: 'Coincide',
    },
    odometerFromTitle: {
      title: '¿Es el millaje de hoy?',
      message: 'El título muestra la lectura de la venta anterior.',
      fix: 'Poner el de hoy',
      confirm: 'Sigue igual',
    },
    odometerBelowTitle: {
      title: 'Es menor que en el título',
      message:
        'Corrija la lectura, o cambie el tipo de lectura si el odómetro dio la vuelta o se reemplazó.',
      fix: 'Corregir',
      confirm: 'Es correcta',
    },
    exemptionNotByAge: {
      title: '¿Es un remolque o supera las 16,000\u00a0lb?',
      message:
        'Es muy nuevo para estar exento por antigüedad. Si no, la ley federal exige su millaje.',
      fix: 'No, declararlo',
      confirm: 'Sí',
    },
  },
  fillFromProfile: 'Usar mi perfil',
  otherSeller: (profileName) =>
    `Este no es el nombre de su perfil. ¿El vendedor es ${profileName}?`,
  replaceWithProfile: 'Reemplazar con mi perfil',
  coOwnerTitle: 'El título nombra a otro dueño',
  coOwnerMessage: (name) =>
    `Puede que ${name} también deba firmar para que el DMV acepte la venta.`,
  addCoOwner: 'Agregar',
  coOwnerAdded: (name) => `Se agregó a ${name} como segundo vendedor`,
  dismissCoOwner: 'No vende',
};
