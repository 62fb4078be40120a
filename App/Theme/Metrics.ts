export const spacing = { half: 4, single: 8, compact: 12, double: 16, triple: 24, quadruple: 32 };

export const metrics = {
  controlHeight: 50,
  controlRadius: 6,
  cardRadius: 12,
  sheetRadius: 20,
  touchTarget: 48,
  headerHeight: 54,
  rowIllustration: 40,
  pressedOpacity: 0.6,
  disabledOpacity: 0.45,
};
