export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const SCREEN_MARGIN = SPACING.lg;

export const RADIUS = { control: 12, card: 16, scene: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const CARD_SHADOW = '0 2px 8px rgba(15, 23, 42, 0.07)';

export const DURATION_MS = { short: 150, medium: 300, long: 500 };
