export const photo = {
  signHere: 'Sign here',
  padInstructions: 'Double tap and hold, then draw your signature.',
  cropLabel: 'Title photo with a box that selects the signature',
  cropInstructions: 'Use Adjust to move and resize the box with buttons.',
  tapSignature: 'Tap the signature to zoom in',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  adjust: 'Adjust',
  move: { left: 'Move left', up: 'Move up', down: 'Move down', right: 'Move right' },
  resize: { narrower: 'Narrower', wider: 'Wider', shorter: 'Shorter', taller: 'Taller' },
};
