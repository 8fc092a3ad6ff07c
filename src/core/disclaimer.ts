export const DISCLAIMER =
  'This app does not give tax advice. Its figures are estimates from your own records. Consult a tax professional.';
