const CONSTANT_COLORS = {
  sign: '#0B6147',
  onSign: '#FFFFFF',
  signRule: 'rgba(255, 255, 255, 0.35)',
  startPin: '#0B6147',
  stopPin: '#F2A413',
  endPin: '#C81E45',
  onPin: '#FFFFFF',
  onStopPin: '#0F172A',
};

export const LIGHT_PALETTE = {
  ...CONSTANT_COLORS,
  page: '#F1F5F9',
  card: '#FFFFFF',
  /** Keys and presets on a card. */
  inset: '#F1F5F9',
  hairline: '#E2E8F0',
  /** The selected segment, which lies on a `hairline` track. */
  thumb: '#FFFFFF',
  outline: '#7C8BA1',
  text: '#0F172A',
  label: '#475569',
  hint: '#5B6B82',
  action: '#1D55D4',
  actionTint: '#EAF1FF',
  /** Unselected bars and the route's casing. */
  actionMuted: '#B9CFFB',
  onAction: '#FFFFFF',
  saved: '#0B6147',
  lost: '#9A4A06',
  lostTint: '#FEF3DC',
  error: '#B91C1C',
  errorTint: '#FDECEC',
  /** Tooltips, toasts and the map's callout. */
  inverse: '#0F172A',
  onInverse: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.16)',
  softShadow: 'rgba(15, 23, 42, 0.06)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...CONSTANT_COLORS,
  page: '#0B1220',
  card: '#162033',
  inset: '#212D44',
  hairline: '#27344B',
  thumb: '#0B1220',
  outline: '#6B7C96',
  text: '#F1F5F9',
  label: '#C3CEDD',
  hint: '#9AA9BF',
  action: '#8AB0FF',
  actionTint: '#1B2C52',
  actionMuted: '#35508C',
  onAction: '#0B1220',
  saved: '#5FD4A8',
  lost: '#F5B455',
  lostTint: '#352811',
  error: '#FF9B9B',
  errorTint: '#3A1C24',
  inverse: '#F1F5F9',
  onInverse: '#0B1220',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  softShadow: 'rgba(0, 0, 0, 0.25)',
};
