export const WAIST_HINT =
  'Measure just above your hip bones, after breathing out. Once a week is enough.';
