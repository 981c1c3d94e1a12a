export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in the pixels of a stored photo. */
export interface CropRect {
  x: number;
  y: number;
  w: number;
  h: number;
}
