export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { input: 8, button: 10, card: 12, chip: 20, sheet: 20 } as const;

export const MIN_TARGET_SIZE = 44;
export const CARD_SHADOW = '0 1px 2px rgba(0, 0, 0, 0.05)';

/** From this window width, contacts show list and detail side by side. */
export const TABLET_MIN_WIDTH = 768;

/** Centers content at a readable width on a wide screen. */
export const READABLE_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** Caps text scaling in bars and other controls whose size is fixed. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
