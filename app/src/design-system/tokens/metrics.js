export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, hero: 32, full: 999 };

export const size = { target: 44, control: 48, content: 640 };

export const shadow = {
  card: '0 2px 8px rgba(23, 16, 41, 0.06)',
  raised: '0 6px 16px rgba(23, 16, 41, 0.2)',
};

/** Keeps content in a readable column on tablets and wide windows. */
export const column = { width: '100%', maxWidth: size.content, alignSelf: 'center' };
