/** A drop of fuel with a road's centre line, in a square of `size` units. The app icons are generated from it. */
export const LOGO_SHAPE = {
  size: 64,
  cornerRadius: 16,
  dropPath: 'M32 10C25 19 16 28 16 38a16 16 0 0 0 32 0c0-10-9-19-16-28Z',
  centreLinePath: 'M32 25v5m0 5v6m0 5v9',
  centreLineWidth: 3.5,
};
