export * from './Colors';
export * from './Fonts';
export * from './GtsRamp';
export * from './Metrics';
export * from './ThemeContext';
export * from './MapColors';
