export const LIGHT_BASEMAP = {
  land: '#EEF0E4',
  water: '#C3DCEE',
  park: '#DAE8CB',
  street: '#FFFFFF',
  counties: '#E0E3D2',
  states: '#C2C6B0',
  countries: '#A0A58E',
  city: '#3D4757',
  town: '#66705F',
};

export type BasemapPalette = typeof LIGHT_BASEMAP;

export const DARK_BASEMAP: BasemapPalette = {
  land: '#222C3B',
  water: '#0D1828',
  park: '#21373A',
  street: '#334054',
  counties: '#2B3648',
  states: '#435169',
  countries: '#62728C',
  city: '#D3DCE8',
  town: '#9AA9BF',
};
