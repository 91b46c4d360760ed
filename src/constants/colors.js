// Each tone has a text, a fill and a border colour. Every text colour has a contrast of at least
// 4.5:1 on `page`, `card`, `inset` and every tone's fill.
export const LIGHT_COLORS = {
  page: '#F4F4F8',
  card: '#FFFFFF',
  inset: '#ECECF3',
  raised: '#FFFFFF',
  border: '#E4E4ED',
  buttonBorder: '#DADAE6',
  control: '#85879E',
  scrim: 'rgba(12, 12, 20, 0.45)',
  text: { primary: '#15152B', secondary: '#4F5068', tertiary: '#64667E', inverse: '#FFFFFF' },
  neutral: { text: '#4F5068', fill: '#ECECF3', border: '#E4E4ED' },
  accent: { text: '#3F3DBB', fill: '#ECECFD', border: '#CFCFF7' },
  success: { text: '#0B7341', fill: '#E6F6EC', border: '#B4E2C5' },
  warning: { text: '#8A5100', fill: '#FFF2D9', border: '#F5D694' },
  error: { text: '#B3261E', fill: '#FDECEA', border: '#F6C5C0' },
};

export const DARK_COLORS = {
  page: '#0C0C14',
  card: '#191926',
  inset: '#252537',
  raised: '#3A3A52',
  border: '#2B2B3E',
  buttonBorder: '#41415A',
  control: '#6E7089',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: { primary: '#F3F3FA', secondary: '#BDBED3', tertiary: '#9799B2', inverse: '#15152B' },
  neutral: { text: '#BDBED3', fill: '#252537', border: '#2B2B3E' },
  accent: { text: '#B1B4FF', fill: '#23244D', border: '#3B3D7A' },
  success: { text: '#63D897', fill: '#11301F', border: '#1E4D33' },
  warning: { text: '#F5BC5C', fill: '#35270C', border: '#574013' },
  error: { text: '#FF9A92', fill: '#3A1715', border: '#5C2723' },
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  brand: '#3F3DBB',
  brandLight: '#C9CAFF',
  sun: '#FFD9A8',
  moon: '#E4E4FF',
  attention: '#F5AE2F',
  progressTrack: 'rgba(255, 255, 255, 0.24)',
  cameraScrim: 'rgba(0, 0, 0, 0.55)',
  folderGradients: { opening: ['#3F3DBB', '#6A66E0'], closing: ['#1D1C4D', '#35338C'] },
};

export const STATUS_TONES = { unconfirmed: 'neutral', done: 'success', attention: 'warning' };
