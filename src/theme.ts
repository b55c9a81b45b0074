/** Design tokens. Tailwind reads `colors` and `radii`, so `colors.card` is also the class `bg-card`. */
export const colors = {
  transparent: "transparent",
  canvas: "#000000",
  card: "#111218",
  raised: "#1D1E24",
  track: "#26272E",
  glass: "rgba(10,12,28,0.56)",
  tabBar: "#08080C",
  scrim: "rgba(0,0,0,0.6)",
  line: "rgba(255,255,255,0.12)",
  outline: "rgba(255,255,255,0.2)",
  primary: "#FFFFFF",
  secondary: "#B4B6C2",
  caption: "#8B8E9E",
  selected: "#F2F2F5",
  blue: "#6AAEFF",
  green: "#4ADE9B",
  cyan: "#5CC8FF",
  amber: "#FFC14D",
  violet: "#B69CFF",
  coral: "#FF8A6B",
  lime: "#A6E36B",
  yellow: "#FFD54D",
  orange: "#FF9147",
  red: "#FF5C6C",
  purple: "#C06BFF",
  maroon: "#C2456B",
} as const;

export const radii = { control: 14, card: 20, glass: 24 } as const;

export const spacing = {
  page: 16,
  gap: 12,
  touchTarget: 44,
  tabBarHeight: 62,
  tabBarInset: 16,
  tabletMinWidth: 700,
  readableMaxWidth: 640,
} as const;

export const fonts = {
  light: "Poppins_300Light",
  regular: "Poppins_400Regular",
  medium: "Poppins_500Medium",
  semiBold: "Poppins_600SemiBold",
} as const;

export type FontWeightName = keyof typeof fonts;

export const textStyles = {
  temperature: { fontSize: 92, lineHeight: 108, weight: "light" },
  display: { fontSize: 40, lineHeight: 52, weight: "light" },
  screenTitle: { fontSize: 28, lineHeight: 36, weight: "semiBold" },
  detailTitle: { fontSize: 22, lineHeight: 29, weight: "semiBold" },
  value: { fontSize: 28, lineHeight: 38, weight: "medium" },
  valueSmall: { fontSize: 21, lineHeight: 29, weight: "medium" },
  cardTitle: { fontSize: 17, lineHeight: 24, weight: "semiBold" },
  headline: { fontSize: 17, lineHeight: 24, weight: "medium" },
  body: { fontSize: 15, lineHeight: 22, weight: "regular" },
  secondary: { fontSize: 14, lineHeight: 21, weight: "regular" },
  label: { fontSize: 13, lineHeight: 19, weight: "regular" },
  caption: { fontSize: 12, lineHeight: 17, weight: "regular" },
} as const;

export type TextVariant = keyof typeof textStyles;

export const motion = { enterMs: 350, transitionMs: 220 } as const;

export const temperatureStops = {
  valuesC: [-15, 0, 8, 15, 22, 30, 40],
  colors: ["#A78BFA", "#6AAEFF", "#5EDCD4", "#A6E36B", "#FFD54D", "#FF9147", "#FF4D5E"],
} as const;

export const anomalyStops = {
  valuesC: [-5, -1.5, 0, 1.5, 5],
  colors: ["#2F6FE0", "#24406E", "#24252E", "#6E3530", "#C8402B"],
} as const;

/** Warming stripes, from the coldest year to the warmest. */
export const stripeColors = [
  "#1B4A9C",
  "#4D8BD6",
  "#A9C7EC",
  "#EDE7EA",
  "#F2B39B",
  "#DE6449",
  "#B3141F",
] as const;

/** From harmless to extreme: the UV index and the air-quality bands. */
export const severityColors = [
  colors.green,
  colors.lime,
  colors.yellow,
  colors.orange,
  colors.red,
  colors.purple,
] as const;

/** `sky` runs from the top to the horizon, `ridges` from far to near. */
export const scenePalettes = {
  day: {
    sky: ["#0F4FB5", "#2C7FD9", "#9BD0F5"],
    ridges: ["#6FA3D6", "#3F7FAE", "#1F6A6B", "#124A47", "#082A2B"],
    cloud: "#FFFFFF",
  },
  twilight: {
    sky: ["#1B1750", "#8A3C7E", "#FF9A5C"],
    ridges: ["#B5607A", "#7D3F6E", "#4B2A5A", "#2A1A40", "#130C24"],
    cloud: "#E8A3A0",
  },
  night: {
    sky: ["#03040F", "#0A1640", "#1E3A78"],
    ridges: ["#22376B", "#182850", "#101C3A", "#0A1226", "#050914"],
    cloud: "#46578A",
  },
  overcast: {
    sky: ["#1A2230", "#33445A", "#607890"],
    ridges: ["#52697F", "#3C5266", "#27404A", "#182C33", "#0B171B"],
    cloud: "#71839A",
  },
  snow: {
    sky: ["#26344F", "#4A6288", "#9DB2CF"],
    ridges: ["#B9C9E0", "#94A9C8", "#7188AD", "#445879", "#1C2940"],
    cloud: "#8C9DBB",
  },
  thunderstorm: {
    sky: ["#0B0A18", "#26213F", "#4A4468"],
    ridges: ["#3E3A5A", "#2D2A46", "#1E1D33", "#131222", "#080812"],
    cloud: "#57527A",
  },
} as const;

export const skyColors = {
  sun: "#FFF3C4",
  lowSun: "#FFD08A",
  moonLit: "#F4F1E2",
  moonDark: "#272A3B",
  star: "#FFFFFF",
  zenith: "#0A0C26",
  midSky: "#0C1643",
  horizon: "#25377E",
  constellation: "#7F9BE0",
  mercury: "#B9B2A8",
  venus: "#FFF0C9",
  mars: "#E9794F",
  jupiter: "#E6C9A0",
  jupiterBand: "#B98560",
  saturn: "#EBD49A",
} as const;

/** Google draws no coastline, so land and water must still differ under a layer's colours. */
export const mapColors = { land: "#5A6178", water: "#04060C", border: "#D5D9E8", road: "#687089" } as const;

/** Translucent layers need saturated hues: over the dark map, the pastel accents turn grey. */
export const mapHues = {
  lilac: "#E08CFF",
  violet: "#7B3DFF",
  blue: "#1463FF",
  azure: "#00A8FF",
  teal: "#00E0C6",
  green: "#19EB7A",
  yellow: "#FFE01A",
  orange: "#FF8A14",
  red: "#FF3838",
  magenta: "#FF1F9E",
} as const;

/** The fixed colours of RainViewer's tiles from 15 to 55 dBZ, with their Marshall-Palmer rain rates. */
export const radarStops = {
  valuesMmPerHour: [0.3, 0.6, 1.3, 2.7, 5.6, 12, 24, 49, 100],
  colors: ["#88DDEE", "#00A3E0", "#0077AA", "#005588", "#FFEE00", "#FFAA00", "#FF4400", "#C10000", "#FFAAFF"],
} as const;
