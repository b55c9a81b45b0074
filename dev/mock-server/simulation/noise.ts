const { floor, imul } = Math;

/** Returns a deterministic value from 0 up to 1 for integer inputs. */
export function hashToUnit(seed: number, x: number, y = 0, z = 0): number {
  let hash = imul(seed, 0x9e3779b1) ^ imul(x, 0x85ebca6b) ^ imul(y, 0xc2b2ae35) ^ imul(z, 0x27d4eb2f);
  hash = imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function hashText(text: string): number {
  return [...text].reduce((hash, character) => imul(hash, 31) + character.charCodeAt(0), 7);
}

/** Interpolates from `start` to `end` with zero slope at both. */
export function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Returns value noise from −1 to 1 that is smooth in all three inputs, with features about 1 apart. */
export function sampleNoise(seed: number, x: number, y = 0, z = 0): number {
  const x0 = floor(x);
  const y0 = floor(y);
  const z0 = floor(z);
  const sampleEdge = (edgeY: number, edgeZ: number): number =>
    interpolateSmoothly(hashToUnit(seed, x0, edgeY, edgeZ), hashToUnit(seed, x0 + 1, edgeY, edgeZ), x - x0);
  const sampleFace = (faceZ: number): number =>
    interpolateSmoothly(sampleEdge(y0, faceZ), sampleEdge(y0 + 1, faceZ), y - y0);
  return 2 * interpolateSmoothly(sampleFace(z0), sampleFace(z0 + 1), z - z0) - 1;
}
