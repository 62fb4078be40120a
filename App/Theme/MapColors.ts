export const MAP_COLORS = {
  light: {
    sea: '#DCE7EE',
    land: '#F2F1EC',
    neighbourBorder: '#D2D0C8',
    border: '#4A453B',
    water: '#BCD6E6',
    woodland: '#6FA05C',
    building: '#CFC8BA',
    road: '#FFFFFF',
    label: '#221D14',
    labelHalo: '#FFFFFF',
  },
  dark: {
    sea: '#111D26',
    land: '#17140F',
    neighbourBorder: '#453F34',
    border: '#5E574A',
    water: '#1D3240',
    woodland: '#3F6A35',
    building: '#4A443A',
    road: '#8A8170',
    label: '#221D14',
    labelHalo: '#F4EFE4',
  },
};

export type MapColors = typeof MAP_COLORS.light;

// The classes differ in lightness and along the blue-yellow axis, for readers with colour blindness.
export const BLOOM_CLASS_COLORS = { started: '#8E2440', soon: '#F8B43C', later: '#CFE3F0' };

/** From behind the normal to ahead of it. */
export const NORMAL_RAMP = ['#2F5597', '#8DB8DA', '#F6F1E4', '#F6B15A', '#B24A12'];
