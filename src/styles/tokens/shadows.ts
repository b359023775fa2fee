export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(13, 22, 16, 0.08)' },
  floating: { boxShadow: '0 4px 14px rgba(13, 22, 16, 0.18)' },
} as const;
