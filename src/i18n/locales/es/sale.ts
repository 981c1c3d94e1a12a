import type { sale as englishSale } from '../en/sale';

export const sale: typeof englishSale = {
  title: 'Datos de la venta',
  giftWarning:
    'Un precio de $0 se imprime como "Gift / $0" (regalo). Su estado puede pedir otro formulario.',
  notesPlaceholder: 'Llaves, historial, gravámenes u otros acuerdos',
  notesHint: (length, maxLength) =>
    `${length} de ${maxLength} caracteres. Una promesa escrita aquí puede anular el "tal cual".`,
  asIsTitle: 'Se vende tal cual, sin garantía',
  transferTitle: 'Traspaso, libre de gravámenes',
  odometerTitle: 'Declaración del odómetro',
  buyersGuideTitle: 'Guía del comprador',
  printedTermsNote: 'La carta de venta se imprime en inglés, con estos términos.',
};
