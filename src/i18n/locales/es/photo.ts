import type { photo as englishPhoto } from '../en/photo';

export const photo: typeof englishPhoto = {
  signHere: 'Firme aquí',
  padInstructions: 'Toque dos veces, mantenga presionado y dibuje su firma.',
  cropLabel: 'Foto del título con un recuadro que selecciona la firma',
  cropInstructions: 'Use Ajustar para mover el recuadro y cambiar su tamaño con botones.',
  tapSignature: 'Toque la firma para acercarla',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  adjust: 'Ajustar',
  move: {
    left: 'Mover a la izquierda',
    up: 'Mover hacia arriba',
    down: 'Mover hacia abajo',
    right: 'Mover a la derecha',
  },
  resize: { narrower: 'Más angosto', wider: 'Más ancho', shorter: 'Más bajo', taller: 'Más alto' },
};
