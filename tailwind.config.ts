import path from "node:path";
import type { Config } from "tailwindcss";
import { colors, radii } from "./src/theme";

export default {
  // Absolute paths, because dev/ is a second Metro project root.
  content: ["App.tsx", "{src,dev,widget}/**/*.tsx"].map((pattern) => path.join(__dirname, pattern)),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors,
    extend: {
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
} satisfies Config;
