// Moment's locale files register themselves and ship no types.
declare module 'moment/locale/*';
