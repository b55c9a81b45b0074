const PARTICLES = new Set("d de del des du el en et l la las le les los sous sur y".split(" "));

/** Rewrites a name that AEMET or Météo-France gives in capitals: "JEREZ DE LA FRONTERA" becomes "Jerez de la Frontera". */
export function formatStationName(rawName: string): string {
  const name = rawName
    .replace(/[\s_]+/g, " ")
    .trim()
    .toLowerCase();
  return name.replace(/[^\s\-/(.,']+/g, (word, offset: number) => {
    const isInnerParticle = PARTICLES.has(word) && /[ -]/.test(name.charAt(offset - 1));
    return isInnerParticle ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });
}
