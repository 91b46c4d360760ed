export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const CORNER = { tile: 12, control: 16, card: 20, sheet: 28, round: 999 };

export const SIZE = {
  touchTarget: 44,
  button: 52,
  row: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  columnMaxWidth: 600,
  sideColumnWidth: 360,
  twoColumnMinWidth: 720,
};

export const DURATION_MS = { fast: 160, sheet: 220, slow: 360 };

export const SHADOW = {
  card: '0 4px 14px rgba(21, 21, 43, 0.05)',
  control: '0 1px 3px rgba(21, 21, 43, 0.14)',
  floating: '0 6px 18px rgba(12, 12, 20, 0.28)',
};

export const FOLDER_ICONS = { opening: 'sunny-outline', closing: 'moon-outline' };
