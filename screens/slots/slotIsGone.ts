export const SLOT_IS_GONE = {
  icon: 'calendar',
  title: 'This slot is gone',
  message: 'It has been deleted, or its day has passed.',
} as const;
