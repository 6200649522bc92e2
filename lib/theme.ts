export type Scheme = 'light' | 'dark';

const board = {
  onBoard: '#F4F6EE',
  onBoardQuiet: '#AFC4BB',
  boardRaised: '#33534B',
  chalk: '#F6D860',
  chalkWash: '#F6D8604D',
  onChalk: '#1B2A17',
  scrim: '#000000A0',
  clear: 'transparent',
};

const light = {
  ...board,
  ground: '#F1F4F0',
  surface: '#FFFFFF',
  veil: '#FFFFFFEB',
  board: '#1F3D36',
  ink: '#15241F',
  quiet: '#52635D',
  outline: '#82918B',
  rule: '#D7DED9',
  grid: '#E8EDE9',
  fill: '#E0E8E2',
  chosen: '#1F3D36',
  onChosen: '#FFFFFF',
  error: '#B3261E',
  onError: '#FFFFFF',
  success: '#17694A',
  off: '#C99A94',
  offWash: '#B3261E12',
  field: '#A5B3AD',
  extraOrbit: '#0B8A6C',
  equilibrium: '#8A3FA0',
  cycle: '#D81B60',
  series: ['#3A67DA', '#CB5607', '#049D7D', '#B185B4', '#473C01', '#370B74', '#065B60', '#850928', '#929759'],
};

export type Colors = typeof light;

const dark: Colors = {
  ...board,
  ground: '#111D1A',
  surface: '#182925',
  veil: '#182925EB',
  board: '#213B35',
  ink: '#EDF2EA',
  quiet: '#A3B6AE',
  outline: '#668077',
  rule: '#2F443E',
  grid: '#233833',
  fill: '#283E38',
  chosen: '#D5E4DA',
  onChosen: '#12211D',
  error: '#FFB0A3',
  onError: '#3A0A04',
  success: '#86DDB0',
  off: '#8F6F68',
  offWash: '#FFB0A31A',
  field: '#55706A',
  extraOrbit: '#5CC9A7',
  equilibrium: '#DFA9F0',
  cycle: '#FF7FAF',
  series: ['#7FA2F0', '#E1795F', '#1CE4AA', '#FFD1FA', '#CDC22C', '#775FCA', '#43888C', '#B64E65', '#727E05'],
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

export const space = { hair: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const radius = { key: 8, box: 12, dialog: 20, pill: 999 };

export const size = {
  target: 44,
  /** How far the second tap of a double tap may land from the first. */
  tapSlop: 28,
  icon: 22,
  tinyIcon: 12,
  smallIcon: 18,
  largeIcon: 44,
  border: 1,
  focusBorder: 2,
  bar: 56,
  tabBar: 58,
  solveBar: 60,
  /** What the form keeps above the keyboard: at least a field with its label, and its messages if bars can give way. */
  leastForm: 96,
  roomyForm: 160,
  field: 84,
  equationBoard: 104,
  readingWidth: 640,
  dialogWidth: 400,
  sidePanel: 320,
  toolBar: 48,
  /** Wide enough for a signed number with an exponent: of six digits, and of eight. */
  valueField: 104,
  readingField: 116,
  knobName: 60,
  leastPanel: 100,
  /** From this height on, a screen gives its plot the larger share. */
  tallScreen: 740,
  /** Below this width, a button beside the legend has its short name. */
  narrowScreen: 360,
  /** A plot below this height has no room for a caption. */
  lowPlot: 180,
  /** The visible part of a button that sits on the plot. */
  plotButton: 32,
  /** The widest that Android's back gesture reaches in from an edge. */
  backGesture: 40,
  swipeAction: 104,
  tableRow: 32,
  /** The picture that is shared. */
  figure: { width: 640, plotHeight: 420 },
};

/** The least share of the screen's height that a plot has. */
export const viewShare = { tall: { alone: 0.6, withPanel: 0.4 }, short: { alone: 0.45, withPanel: 0.22 } };

export const opacity = { pressed: 0.6, disabled: 0.4, faint: 0.55, ghost: 0.3, wash: 0.12 };

export const font = { regular: 'FiraSans-Regular', strong: 'FiraSans-SemiBold', mono: 'FiraMono-Regular' };

/** Fira Mono's character width, as a share of the font size. */
export const MONO_WIDTH = 0.6;

/** How far the system's text size may enlarge labels that have to share a fixed space. */
export const TIGHT_FONT_SCALE = 1.3;

export const text = {
  title: { fontFamily: font.strong, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: font.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.strong, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: font.strong, fontSize: 11, lineHeight: 15 },
  equation: { fontFamily: font.mono, fontSize: 17, lineHeight: 26 },
  input: { fontFamily: font.mono, fontSize: 16 },
  answer: { fontFamily: font.mono, fontSize: 16, lineHeight: 22 },
  figure: { fontFamily: font.mono, fontSize: 13, lineHeight: 18 },
  tick: { fontFamily: font.mono, fontSize: 11, lineHeight: 14 },
};

export const plot = {
  curve: 2,
  thinCurve: 1.25,
  hairline: 1,
  stepDot: 6,
  exactDot: 2.5,
  exactDashes: '0.1 7',
  stopDashes: '5 4',
  /** One for each run that is compared. */
  runDashes: [undefined, '9 5', '3 5', '12 5 1 5', '6 9', '16 6'],
  keyLine: 24,
  nullcline: 1.5,
  equilibriumLine: 5,
  cycle: 6,
  cycleDashes: '5 11',
  pointer: 9,
  marker: 12,
  glyph: 18,
  arrow: 6,
  arrowSpacing: 110,
  fieldSpacing: 30,
  fieldArrow: 14,
  swatch: 10,
  /** How far each drawing reaches past the plot's edges, so that a drag shows no blank. */
  overscan: 120,
};
