export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 6, button: 14, card: 16, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET = 48;

export const MOTION = { enterMs: 350, exitMs: 250, pressedScale: 0.98 } as const;

export const DISABLED_OPACITY = 0.45;

/** Only for controls over the map. The light ring separates them from a dark map. */
export const FLOATING_SHADOW = { boxShadow: '0 0 0 1px #FFFFFF29, 0 2px 8px #00000033' } as const;
