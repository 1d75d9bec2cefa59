/** Colours that are the same in both themes, because they sit on photos or on filled buttons. */
const fixedColors = {
  primary: '#2563EB',
  translatePrimary: '#BE123C',
  dangerPrimary: '#C62828',
  onPrimary: '#FFFFFF',
  photoBackground: '#000000',
  photoScrim: '#000000A6',
  photoErrorScrim: '#991B1BCC',
  backdrop: '#02061799',
  transparent: '#00000000',
};

export const lightColors = {
  ...fixedColors,
  background: '#F4F6FB',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDF5',
  border: '#1018281A',
  glass: '#FFFFFFF7',
  shadow: '#1018281F',
  text: '#101828',
  textSecondary: '#566175',
  accent: '#1D4ED8',
  accentSoft: '#DBE8FE',
  job: '#B03A0A',
  jobSoft: '#FFE9D5',
  success: '#046C4E',
  successSoft: '#D3F5E4',
  help: '#6D28D9',
  helpSoft: '#EBE4FE',
  translate: '#BE123C',
  translateSoft: '#FFE1E6',
  warning: '#8F4B06',
  warningSoft: '#FEF1C7',
  danger: '#B91C1C',
  dangerSoft: '#FEE2E2',
  neutral: '#566175',
  neutralSoft: '#E9EDF5',
  composerStart: '#FFFFFF',
  composerEnd: '#EDF3FF',
  composerBorder: '#5289FF73',
  headerStart: '#BFD6FF99',
  headerEnd: '#BFD6FF00',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1020',
  surface: '#161D2F',
  surfaceRaised: '#222B40',
  border: '#FFFFFF17',
  glass: '#1C2438F7',
  shadow: '#00000066',
  text: '#F8FAFC',
  textSecondary: '#A0ADC2',
  accent: '#6CACFB',
  accentSoft: '#1A2D50',
  job: '#FDA45C',
  jobSoft: '#3A2A22',
  success: '#3DD6A0',
  successSoft: '#143836',
  help: '#B9A2FC',
  helpSoft: '#2C2850',
  translate: '#FB8DA0',
  translateSoft: '#3C2236',
  warning: '#FBC23D',
  warningSoft: '#382F1C',
  danger: '#F98A8A',
  dangerSoft: '#3C2230',
  neutral: '#A0ADC2',
  neutralSoft: '#222B40',
  composerStart: '#15214A',
  composerEnd: '#0A0E1D',
  composerBorder: '#5289FF73',
  headerStart: '#1D3A8A80',
  headerEnd: '#1D3A8A00',
};

/** A foreground colour that has a matching background named `${tone}Soft`. */
export type Tone =
  | 'accent'
  | 'job'
  | 'success'
  | 'help'
  | 'translate'
  | 'warning'
  | 'danger'
  | 'neutral';
