// The real module needs its native counterpart at import time on Android.
export const DateTimePickerAndroid = { open: jest.fn() };
export default 'DateTimePicker';
