const light = {
  page: '#F9F7FC',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  sunken: '#EFEAF6',
  text: '#0F1117',
  muted: '#4B5263',
  placeholder: '#5F6678',
  divider: '#EFEAF6',
  border: '#E6DFF1',
  outline: '#928BA6',
  backdrop: 'rgba(15, 17, 23, 0.45)',
  primary: '#6D29D9',
  primaryDeep: '#45169A',
  destructive: '#DC2626',
  onFill: '#FFFFFF',
  toast: '#1E182B',
  toastAction: '#C4B5FD',
  viewfinder: '#000000',
  surround: 'rgba(0, 0, 0, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const dark = {
  ...light,
  page: '#0E0B15',
  card: '#171220',
  raised: '#1E182B',
  sunken: '#251E33',
  text: '#F4F2F9',
  muted: '#A9A3BB',
  placeholder: '#9A93AF',
  divider: '#251E33',
  border: '#2E2640',
  outline: '#716989',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  primary: '#7C3AED',
  toast: '#352B4A',
};

// A tone's text reaches 4.5:1 on its own tint and on every surface. Its chart colour is for shapes.
const tone = (text, tint, chart) => ({ text, tint, chart, edge: `${text}33` });

const lightTones = {
  brand: tone('#6D29D9', '#F0E9FC', '#6D29D9'),
  success: tone('#15803D', '#F0FDF4', '#16A34A'),
  warning: tone('#B45309', '#FFFBEB', '#D97706'),
  danger: tone('#B91C1C', '#FEF2F2', '#DC2626'),
  info: tone('#0E7490', '#ECFEFF', '#0E7490'),
  neutral: tone('#4B5263', '#F1F0F5', '#64748B'),
  qualified: tone('#6D29D9', '#F8FAFC', '#64748B'),
};

const darkTones = {
  brand: tone('#C4B5FD', '#2D1B4E', '#8B5CF6'),
  success: tone('#4ADE80', '#172927', '#22C55E'),
  warning: tone('#FBBF24', '#36221C', '#D97706'),
  danger: tone('#F87171', '#371521', '#EF4444'),
  info: tone('#22D3EE', '#152434', '#0EA5E9'),
  neutral: tone('#BDB8CC', '#2A2536', '#94A3B8'),
  qualified: tone('#C4B5FD', '#1E182B', '#94A3B8'),
};

/** Lets a lead's status or interest be passed wherever a tone is expected. */
const withLeadTones = (tones) => ({
  ...tones,
  new: tones.brand,
  contacted: tones.warning,
  won: tones.success,
  lost: tones.danger,
  hot: tones.danger,
  warm: tones.warning,
  cold: tones.info,
});

export const palettes = {
  light: { colors: light, tones: withLeadTones(lightTones) },
  dark: { colors: dark, tones: withLeadTones(darkTones) },
};
